"""Entry point of the Celery worker."""

from tearsheet.wsgi import app as flask_app

app = flask_app.extensions["celery"]
