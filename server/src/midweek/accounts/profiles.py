from midweek.accounts.authenticators import get_authenticator
from midweek.accounts.models import Client, Practitioner
from midweek.accounts.schemas import ClientResponse, PractitionerResponse, PractitionerUpdate, ProfileUpdate
from midweek.audit.models import AuditAction
from midweek.audit.service import record_audit_event
from midweek.core.context import Context


async def build_practitioner_response(context: Context, practitioner: Practitioner, email: str) -> PractitionerResponse:
    authenticator = await get_authenticator(context, practitioner.id)
    return PractitionerResponse(
        **practitioner.model_dump(),
        auth_subject=practitioner.id,
        email=email,
        is_profile_complete=bool(practitioner.display_name and practitioner.credential),
        remaining_recovery_code_count=len(authenticator.recovery_code_hashes),
    )


def build_client_response(client: Client, email: str) -> ClientResponse:
    return ClientResponse(**client.model_dump(), email=email)


async def read_client_profile(context: Context, client: Client, email: str) -> ClientResponse:
    await record_audit_event(
        context, actor_id=client.id, action=AuditAction.READ, resource_type="profile", resource_id=client.id
    )
    return build_client_response(client, email)


async def update_profile(context: Context, profile: Practitioner | Client, update: ProfileUpdate) -> None:
    changes = update.model_dump(by_alias=False, exclude_none=True)
    if isinstance(update, PractitionerUpdate) and "availability_note" in update.model_fields_set:
        changes["availability_note"] = update.availability_note or None
    profile.sqlmodel_update(changes)
    await record_audit_event(
        context, actor_id=profile.id, action=AuditAction.UPDATE, resource_type="profile", resource_id=profile.id
    )
