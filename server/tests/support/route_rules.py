"""Who may call each route, and what it audits. A route that is missing here fails test_route_access.py."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from enum import Enum, auto

from midweek.accounts.models import Role
from tests.support import route_arguments as builders
from tests.support.accounts import PASSWORD
from tests.support.practice import CONTENT_MARKER, NAME_MARKER, TEMPLATE_CONTENT
from tests.support.route_arguments import Arguments, create_json_builder


class Scope(Enum):
    PUBLIC = auto()
    """Needs no access token."""
    ACCOUNT = auto()
    """Acts on the caller's own account, and names no record."""
    ACTIVE_LINKS = auto()
    """Lists records of all the caller's active links."""
    OWN_RECORD = auto()
    """Names a record that belongs to an account."""
    LINK_RECORD = auto()
    """Names a link, or a record that belongs to one."""


@dataclass(frozen=True)
class RouteRule:
    route: str
    roles: tuple[Role, ...]
    scope: Scope
    audit_action: str | None = None
    """None for a route that writes no audit event, and therefore must not return a client's data."""
    build_arguments: Callable = builders.build_no_arguments
    needs_reauthentication: bool = False
    unrelated_account_error: tuple[int, str] = (404, "not_found")

    async def build_request(self, practice, role):
        """Return a request that succeeds for the practice's party of `role`."""
        arguments = await self.build_arguments(practice, practice.get_party(role))
        return RouteRequest(self, replace(arguments, path_parameters=practice.record_ids | arguments.path_parameters))


@dataclass(frozen=True)
class RouteRequest:
    rule: RouteRule
    arguments: Arguments

    async def reauthenticate(self, caller):
        """Return this request with a reauthentication token of `caller`, if the route needs one."""
        if not self.rule.needs_reauthentication:
            return self
        return self.replace_arguments(headers=self.arguments.headers | await caller.get_reauthentication_headers())

    def replace_arguments(self, **changes):
        return replace(self, arguments=replace(self.arguments, **changes))

    async def send(self, sender, **options):
        """`sender` is an `Actor`, or an HTTP client for an anonymous request."""
        method, path_template = self.rule.route.split()
        path = path_template.format_map(self.arguments.path_parameters)
        defaults = {"headers": self.arguments.headers, "json": self.arguments.json, "files": self.arguments.files}
        return await sender.request(method, path, **defaults | options)


PRACTITIONER = (Role.PRACTITIONER,)
CLIENT = (Role.CLIENT,)
BOTH_ROLES = (Role.PRACTITIONER, Role.CLIENT)
PUBLIC, ACCOUNT, ACTIVE_LINKS, OWN_RECORD, LINK_RECORD = Scope

# Tests send these in order on one practice: reads follow the writes, and the routes that end access come last.
# fmt: off
ROUTE_RULES = [
    RouteRule("GET /health", BOTH_ROLES, PUBLIC),
    RouteRule("POST /auth/signup", BOTH_ROLES, PUBLIC, None, builders.build_sign_up),
    RouteRule("POST /auth/email/verify", BOTH_ROLES, PUBLIC, "sign_up", builders.build_email_verification),
    RouteRule("POST /auth/email/resend", BOTH_ROLES, PUBLIC, None, builders.build_email_resend),
    RouteRule("POST /auth/login", BOTH_ROLES, PUBLIC, None, builders.build_sign_in),
    RouteRule("POST /auth/mfa", BOTH_ROLES, PUBLIC, "sign_in", builders.build_mfa_verification),
    RouteRule("POST /auth/refresh", BOTH_ROLES, PUBLIC, None, builders.build_token_refresh),
    RouteRule("POST /auth/password/forgot", BOTH_ROLES, PUBLIC, None, builders.build_password_reset_request),
    RouteRule("POST /auth/password/reset", BOTH_ROLES, PUBLIC, "reset_password", builders.build_password_reset),

    RouteRule("PATCH /me", PRACTITIONER, ACCOUNT, "update", create_json_builder(availabilityNote=CONTENT_MARKER)),
    RouteRule("PUT /me/push-token", PRACTITIONER, ACCOUNT, None, create_json_builder(token="push-token")),
    RouteRule("PATCH /companion/me", CLIENT, ACCOUNT, "update", create_json_builder(displayName=NAME_MARKER)),
    RouteRule("POST /templates", PRACTITIONER, ACCOUNT, None, create_json_builder(**TEMPLATE_CONTENT)),
    RouteRule("PUT /templates/{template_id}", PRACTITIONER, OWN_RECORD, None,
              create_json_builder(**TEMPLATE_CONTENT, purpose="Closes the day.")),
    RouteRule("DELETE /templates/{template_id}", PRACTITIONER, OWN_RECORD, None, builders.build_template_retirement),
    RouteRule("POST /invitations", PRACTITIONER, ACCOUNT, "create", builders.build_invitation),
    RouteRule("POST /invitations/redeem", PRACTITIONER, OWN_RECORD, "create", builders.build_code_redemption),
    RouteRule("POST /invitations/{invitation_id}/accept", PRACTITIONER, OWN_RECORD, "create",
              builders.build_received_invitation),
    RouteRule("POST /invitations/{invitation_id}/decline", PRACTITIONER, OWN_RECORD, "update",
              builders.build_received_invitation),
    RouteRule("POST /invitations/{invitation_id}/revoke", PRACTITIONER, OWN_RECORD, "update",
              builders.build_sent_invitation),
    RouteRule("POST /companion/invitations", CLIENT, ACCOUNT, "create", builders.build_invitation),
    RouteRule("POST /companion/invitations/redeem", CLIENT, OWN_RECORD, "create", builders.build_code_redemption),
    RouteRule("PATCH /links/{link_id}", PRACTITIONER, LINK_RECORD, "update",
              create_json_builder(displayName=f"{NAME_MARKER} renamed")),
    RouteRule("POST /assignments", PRACTITIONER, LINK_RECORD, "create", builders.build_assignment),
    RouteRule("PATCH /assignments/{assignment_id}", PRACTITIONER, LINK_RECORD, "update",
              builders.build_assignment_update),
    RouteRule("PUT /companion/assignments/{assignment_id}/responses/{due_date}", CLIENT, LINK_RECORD, "update",
              builders.build_response_replacement),
    RouteRule("POST /responses/{response_id}/seen", PRACTITIONER, LINK_RECORD, "update"),
    RouteRule("PATCH /help-requests/{help_request_id}", PRACTITIONER, LINK_RECORD, "update",
              create_json_builder(addressed=True)),
    RouteRule("POST /links/{link_id}/files", BOTH_ROLES, LINK_RECORD, "create", builders.build_upload),
    RouteRule("DELETE /files/{file_id}", BOTH_ROLES, LINK_RECORD, "delete", builders.build_own_file),
    RouteRule("POST /notifications/{notification_id}/read", PRACTITIONER, LINK_RECORD),
    RouteRule("POST /notifications/read-all", PRACTITIONER, ACCOUNT),

    RouteRule("GET /me", PRACTITIONER, ACCOUNT),
    RouteRule("GET /companion/me", CLIENT, ACCOUNT, "read"),
    RouteRule("GET /auth/sessions", BOTH_ROLES, ACCOUNT),
    RouteRule("GET /access-log", PRACTITIONER, ACCOUNT, "list"),
    RouteRule("GET /templates", PRACTITIONER, ACCOUNT),
    RouteRule("GET /links/archived", PRACTITIONER, ACCOUNT, "list"),
    RouteRule("GET /clients", PRACTITIONER, ACTIVE_LINKS, "list"),
    RouteRule("GET /invitations", PRACTITIONER, ACTIVE_LINKS, "list"),
    RouteRule("GET /notifications", PRACTITIONER, ACTIVE_LINKS, "list"),
    RouteRule("GET /companion/links", CLIENT, ACTIVE_LINKS, "list"),
    RouteRule("GET /companion/slots", CLIENT, ACTIVE_LINKS, "list"),
    RouteRule("GET /links/{link_id}", PRACTITIONER, LINK_RECORD, "list"),
    RouteRule("GET /links/{link_id}/overview", PRACTITIONER, LINK_RECORD, "read"),
    RouteRule("GET /links/{link_id}/mood", PRACTITIONER, LINK_RECORD, "list"),
    RouteRule("GET /links/{link_id}/assignments", PRACTITIONER, LINK_RECORD, "list"),
    RouteRule("GET /assignments/{assignment_id}/slots", PRACTITIONER, LINK_RECORD, "list"),
    RouteRule("GET /links/{link_id}/responses", PRACTITIONER, LINK_RECORD, "list"),
    RouteRule("GET /responses/{response_id}", PRACTITIONER, LINK_RECORD, "read"),
    RouteRule("GET /links/{link_id}/files", BOTH_ROLES, LINK_RECORD, "list"),
    RouteRule("GET /files/{file_id}", BOTH_ROLES, LINK_RECORD, "download"),
    RouteRule("GET /channels/{channel_id}/messages", BOTH_ROLES, LINK_RECORD, "list"),
    RouteRule("GET /links/{link_id}/export", PRACTITIONER, LINK_RECORD, "export", needs_reauthentication=True),

    RouteRule("POST /auth/reauthenticate", BOTH_ROLES, ACCOUNT, "reauthenticate",
              create_json_builder(password=PASSWORD)),
    RouteRule("POST /auth/recovery-codes", PRACTITIONER, ACCOUNT, "replace_recovery_codes",
              needs_reauthentication=True),
    RouteRule("POST /auth/authenticator", PRACTITIONER, ACCOUNT, needs_reauthentication=True),
    RouteRule("POST /auth/authenticator/confirm", PRACTITIONER, OWN_RECORD, "replace_authenticator",
              builders.build_authenticator_confirmation, unrelated_account_error=(401, "challenge_expired")),
    RouteRule("DELETE /auth/sessions/{auth_session_id}", BOTH_ROLES, OWN_RECORD, "revoke_auth_session",
              builders.build_second_auth_session),
    RouteRule("POST /auth/password/change", BOTH_ROLES, ACCOUNT, "change_password",
              create_json_builder(newPassword=PASSWORD), needs_reauthentication=True),
    RouteRule("POST /auth/logout", BOTH_ROLES, ACCOUNT, "sign_out"),
]
# fmt: on


def list_rules(role, *scopes):
    """Return the rules of the routes that `role` may call, in `scopes` or else in all."""
    return [rule for rule in ROUTE_RULES if role in rule.roles and rule.scope in (scopes or Scope)]


async def build_authorized_request(practice, rule, role):
    request = await rule.build_request(practice, role)
    return await request.reauthenticate(practice.get_party(role))


def get_authorized_sender(practice, rule, role):
    return practice.auth_flows.http_client if rule.scope is Scope.PUBLIC else practice.get_party(role)
