"""Entry point of gunicorn."""

from tearsheet import create_app
from tearsheet.database import require_current_schema

app = create_app()

with app.app_context():
    require_current_schema()
