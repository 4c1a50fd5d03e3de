"""The application in the test's own process."""

import httpx

from tearsheet import create_app
from tearsheet.database import db


class Application:
    def __init__(self, data_directory, **environment):
        self.flask = create_app({"TEARSHEET_DATA_DIRECTORY": str(data_directory), **environment})
        transport = httpx.WSGITransport(self.flask)
        self.client = httpx.Client(transport=transport, base_url="http://localhost")

    def run_command(self, *arguments, input=None):
        with self.flask.app_context():
            return self.flask.test_cli_runner().invoke(args=arguments, input=input)

    def close(self):
        with self.flask.app_context():
            db.engine.dispose()
