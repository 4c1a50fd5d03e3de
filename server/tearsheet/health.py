from marshmallow import Schema, fields

from tearsheet.accounts.authentication import allow_anonymous
from tearsheet.blueprint import Blueprint
from tearsheet.fields import Choice
from tearsheet.settings import get_settings
from tearsheet.version import VERSION

blueprint = Blueprint("health", __name__)


class HealthSchema(Schema):
    service = Choice("tearsheet", required=True)
    version = fields.String(required=True)
    passwordResetAvailable = fields.Boolean(required=True)  # noqa: N815


@blueprint.get("/health")
@allow_anonymous
@blueprint.doc(operationId="getHealth", security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, object]:
    """Identify a Tearsheet server."""
    return {
        "service": "tearsheet",
        "version": VERSION,
        "passwordResetAvailable": get_settings().is_mail_configured,
    }
