"""The Tearsheet server."""

import os
from collections.abc import Mapping

from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from tearsheet.accounts.authentication import init_authentication
from tearsheet.accounts.commands import accounts_command
from tearsheet.accounts.mail import init_mail
from tearsheet.accounts.routes import limiter
from tearsheet.api import init_api
from tearsheet.backup import backup_command
from tearsheet.database import init_database
from tearsheet.files import prepare_data_directory
from tearsheet.live_updates import init_live_updates
from tearsheet.purge import purge_command
from tearsheet.settings import load_settings
from tearsheet.task_queue import init_task_queue


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    settings = load_settings(environment)
    prepare_data_directory(settings)

    app = Flask(__name__, static_folder=None)
    app.config.update(SETTINGS=settings, RATELIMIT_STORAGE_URI=settings.rate_limit_storage_url)
    app.url_map.merge_slashes = False
    init_database(app, settings)
    init_authentication(app, settings)
    init_api(app)
    init_mail(app, settings)
    init_task_queue(app, settings)
    init_live_updates(app, settings)
    limiter.init_app(app)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, max_age=3600)
    if settings.proxy_count:
        count = settings.proxy_count
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=count, x_proto=count, x_host=count)  # type: ignore[method-assign]

    for command in (accounts_command, backup_command, purge_command):
        app.cli.add_command(command)
    return app
