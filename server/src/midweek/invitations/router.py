from uuid import UUID

from fastapi import APIRouter, Depends, status

from midweek.accounts.dependencies import CurrentAccount, get_current_practitioner
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.invitations import acceptance, service
from midweek.invitations.schemas import (
    InvitationDetail,
    InvitationPage,
    InvitationRedemption,
    PractitionerInvitationCreate,
)
from midweek.links.queries import build_link_detail
from midweek.links.schemas import LinkDetail

router = APIRouter(prefix="/invitations", tags=["invitations"], dependencies=[Depends(get_current_practitioner)])


@router.get("")
async def list_invitations(
    context: RequestContext, account: CurrentAccount, page_request: RequestedPage
) -> InvitationPage:
    """Return received and sent invitations, newest first."""
    return await service.list_invitations(context, account, page_request)


@router.post("", status_code=status.HTTP_201_CREATED)
async def invite_client(
    context: RequestContext, account: CurrentAccount, body: PractitionerInvitationCreate
) -> InvitationDetail:
    return await service.create_invitation(context, account, body.invitee_email, body.invitee_name)


@router.post("/redeem")
async def redeem_client_code(
    context: RequestContext, account: CurrentAccount, body: InvitationRedemption
) -> LinkDetail:
    link = await acceptance.redeem_code(context, account, body.code)
    return await build_link_detail(context, link)


@router.post("/{invitation_id}/accept")
async def accept_invitation(context: RequestContext, account: CurrentAccount, invitation_id: UUID) -> LinkDetail:
    link = await acceptance.accept_invitation(context, account, invitation_id)
    return await build_link_detail(context, link)


@router.post("/{invitation_id}/decline")
async def decline_invitation(context: RequestContext, account: CurrentAccount, invitation_id: UUID) -> InvitationDetail:
    return await service.decline_invitation(context, account, invitation_id)


@router.post("/{invitation_id}/revoke")
async def revoke_invitation(context: RequestContext, account: CurrentAccount, invitation_id: UUID) -> InvitationDetail:
    return await service.revoke_invitation(context, account, invitation_id)
