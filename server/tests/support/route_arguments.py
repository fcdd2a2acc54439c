"""Builds the arguments with which the authorized caller of a route succeeds.

Each builder takes the `Practice` and that caller, and creates whatever the request consumes.
"""

from dataclasses import dataclass, field
from uuid import uuid4

from midweek.accounts.models import Role
from tests.support.accounts import PASSWORD
from tests.support.api import read_json
from tests.support.files import upload_file
from tests.support.practice import (
    CONTENT_MARKER,
    FILE_CONTENT,
    FILE_NAME,
    NAME_MARKER,
    TEMPLATE_CONTENT,
    build_answers,
    generate_email,
)


@dataclass(frozen=True)
class Arguments:
    path_parameters: dict = field(default_factory=dict)
    """Those that differ from `Practice.record_ids`."""
    headers: dict = field(default_factory=dict)
    json: dict | None = None
    files: dict | None = None


async def build_no_arguments(_practice, _caller):
    return Arguments()


def create_json_builder(**fields):
    async def build_json(_practice, _caller):
        return Arguments(json=fields)

    return build_json


async def build_sign_up(_practice, _caller):
    return Arguments(json={"email": generate_email(), "password": PASSWORD})


async def build_email_verification(practice, _caller):
    challenge = read_json(await practice.auth_flows.sign_up(generate_email()))
    return Arguments(json=challenge | {"code": practice.auth_flows.mailer.get_last_code()})


async def build_email_resend(practice, _caller):
    return Arguments(json=read_json(await practice.auth_flows.sign_up(generate_email())))


async def build_sign_in(practice, _caller):
    return Arguments(json={"email": practice.link.practitioner.email, "password": PASSWORD})


async def build_mfa_verification(practice, _caller):
    practitioner = await practice.create_account(Role.PRACTITIONER)
    challenge = read_json(await practice.auth_flows.log_in(practitioner.email))
    return Arguments(json=challenge | {"code": practitioner.get_totp_code(), "deviceName": NAME_MARKER})


async def build_token_refresh(practice, _caller):
    tokens = await practice.auth_flows.sign_in(await practice.create_account(Role.PRACTITIONER))
    return Arguments(json={"refreshToken": tokens["refreshToken"]})


async def build_password_reset_request(practice, _caller):
    return Arguments(json={"email": practice.link.practitioner.email})


async def build_password_reset(practice, _caller):
    client = await practice.create_account(Role.CLIENT)
    challenge = read_json(await practice.auth_flows.request_password_reset(client.email, "client"))
    return Arguments(json=challenge | {"code": practice.auth_flows.mailer.get_last_code(), "newPassword": PASSWORD})


async def build_authenticator_confirmation(practice, caller):
    headers = await caller.get_reauthentication_headers()
    enrollment = read_json(await caller.post("/auth/authenticator", headers=headers))
    code = practice.auth_flows.get_totp_code(enrollment["totpUri"])
    return Arguments(json={"challengeToken": enrollment["challengeToken"], "code": code})


async def build_second_auth_session(_practice, caller):
    other_device = await caller.add_auth_session()
    return Arguments({"auth_session_id": str(other_device.auth_session_id)})


async def build_template_retirement(_practice, caller):
    template = read_json(await caller.post("/templates", json=TEMPLATE_CONTENT))
    return Arguments({"template_id": template["id"]})


async def build_invitation(_practice, _caller):
    return Arguments(json={"inviteeName": NAME_MARKER, "inviteeEmail": generate_email()})


async def build_sent_invitation(_practice, caller):
    invitation = await _send_invitation(caller, generate_email())
    return Arguments({"invitation_id": invitation["id"]})


async def build_received_invitation(practice, caller):
    invitation = await _receive_invitation(practice, caller)
    return Arguments({"invitation_id": invitation["id"]})


async def build_code_redemption(practice, caller):
    invitation = await _receive_invitation(practice, caller)
    return Arguments(json={"code": invitation["code"]})


async def build_assignment(practice, _caller):
    body = await practice.link.build_assignment_body(note=CONTENT_MARKER)
    return Arguments(headers={"Idempotency-Key": str(uuid4())}, json=body)


async def build_assignment_update(practice, _caller):
    assignment = await practice.link.assign_template()
    return Arguments({"assignment_id": assignment["id"]}, json={"status": "paused", "note": CONTENT_MARKER})


async def build_response_replacement(practice, _caller):
    assignment = await practice.link.assign_template(templateId=practice.record_ids["template_id"])
    await practice.link.submit_answers(assignment, build_answers(mood=5))
    path_parameters = {"assignment_id": assignment["id"], "due_date": assignment["startDate"]}
    return Arguments(path_parameters, json={"answers": build_answers(mood=6)})


async def build_upload(_practice, _caller):
    return Arguments(files={"file": (FILE_NAME, FILE_CONTENT)})


async def build_own_file(practice, caller):
    shared_file = await upload_file(caller, practice.link, FILE_NAME, FILE_CONTENT)
    return Arguments({"file_id": shared_file["id"]})


async def _send_invitation(sender, email):
    path = "/invitations" if sender.role is Role.PRACTITIONER else "/companion/invitations"
    return read_json(await sender.post(path, json={"inviteeName": NAME_MARKER, "inviteeEmail": email}))


async def _receive_invitation(practice, invitee):
    sender = await practice.create_account(Role.CLIENT if invitee.role is Role.PRACTITIONER else Role.PRACTITIONER)
    return await _send_invitation(sender, invitee.email)
