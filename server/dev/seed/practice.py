from datetime import timedelta

from fastapi import FastAPI

from dev.accounts import AccountSpecification
from dev.clock import override_time
from dev.logins import LOGINS, PractitionerLogin
from dev.seed.actor import Actor, create_actor
from dev.seed.client_history import ClientHistory
from dev.seed.sample_data import SEED_TIME, PracticeSample, load_client_samples, load_practice_sample
from midweek.accounts.models import Role

PRACTICE_AGE = timedelta(days=80)


async def seed_practice(app: FastAPI) -> None:
    """Create one practitioner with a caseload and one with no clients."""
    caseload_login, empty_login = LOGINS.practitioners
    sample = load_practice_sample()
    with override_time(SEED_TIME - PRACTICE_AGE):
        practitioner = await _create_practitioner(app, caseload_login)
        await practitioner.send_request("PATCH", "/me", json=sample.profile)
        for template in sample.own_templates:
            await practitioner.send_request("POST", "/templates", json=template)

    templates = (await practitioner.send_request("GET", "/templates"))["items"]
    for client_sample in load_client_samples():
        await ClientHistory(practitioner, client_sample, templates).replay_events()
    await _seed_invitations(practitioner, caseload_login.email, sample)

    for actor in (practitioner, await _create_practitioner(app, empty_login)):
        await actor.send_request("POST", "/auth/logout")


async def _create_practitioner(app: FastAPI, login: PractitionerLogin) -> Actor:
    specification = AccountSpecification(role=Role.PRACTITIONER, email=login.email, display_name=login.display_name)
    return await create_actor(app, specification)


async def _seed_invitations(practitioner: Actor, practitioner_email: str, sample: PracticeSample) -> None:
    for invitation in sample.sent_invitations:
        with override_time(invitation.at):
            body = {"inviteeName": invitation.name, "inviteeEmail": invitation.email}
            await practitioner.send_request("POST", "/invitations", json=body)
    for invitation in sample.received_invitations:
        with override_time(invitation.at):
            specification = AccountSpecification(role=Role.CLIENT, email=invitation.email, display_name=invitation.name)
            client = await create_actor(practitioner.app, specification)
            await client.send_request("POST", "/companion/invitations", json={"inviteeEmail": practitioner_email})
