from fastapi import APIRouter, Depends

from midweek.accounts.auth_sessions import set_push_token
from midweek.accounts.dependencies import CurrentAccount, CurrentClient, CurrentPractitioner, get_current_practitioner
from midweek.accounts.profiles import (
    build_client_response,
    build_practitioner_response,
    read_client_profile,
    update_profile,
)
from midweek.accounts.schemas import (
    ClientResponse,
    PractitionerResponse,
    PractitionerUpdate,
    ProfileUpdate,
    PushTokenRequest,
)
from midweek.core.context import RequestContext

router = APIRouter(tags=["profiles"])


@router.get("/me")
async def get_practitioner_profile(
    context: RequestContext, account: CurrentAccount, practitioner: CurrentPractitioner
) -> PractitionerResponse:
    return await build_practitioner_response(context, practitioner, account.email)


@router.patch("/me")
async def update_practitioner_profile(
    context: RequestContext, account: CurrentAccount, practitioner: CurrentPractitioner, update: PractitionerUpdate
) -> PractitionerResponse:
    await update_profile(context, practitioner, update)
    return await build_practitioner_response(context, practitioner, account.email)


@router.put("/me/push-token", status_code=204, dependencies=[Depends(get_current_practitioner)])
async def register_push_token(context: RequestContext, account: CurrentAccount, request: PushTokenRequest) -> None:
    """The token belongs to the caller's auth session, and ends with it."""
    await set_push_token(context, account.auth_session_id, request.token)


@router.get("/companion/me")
async def get_client_profile(context: RequestContext, account: CurrentAccount, client: CurrentClient) -> ClientResponse:
    return await read_client_profile(context, client, account.email)


@router.patch("/companion/me")
async def update_client_profile(
    context: RequestContext, account: CurrentAccount, client: CurrentClient, update: ProfileUpdate
) -> ClientResponse:
    await update_profile(context, client, update)
    return build_client_response(client, account.email)
