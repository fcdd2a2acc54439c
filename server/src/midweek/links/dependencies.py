"""Route dependencies that authorize the path parameter `link_id`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from midweek.accounts.dependencies import CurrentAccount, CurrentPractitioner
from midweek.core.context import RequestContext
from midweek.links.access import AuthorizedLink, authorize_link


async def get_practitioner_link(
    context: RequestContext, practitioner: CurrentPractitioner, link_id: UUID
) -> AuthorizedLink:
    return await authorize_link(context, practitioner, link_id)


async def get_participant_link(context: RequestContext, account: CurrentAccount, link_id: UUID) -> AuthorizedLink:
    return await authorize_link(context, account.profile, link_id)


PractitionerLink = Annotated[AuthorizedLink, Depends(get_practitioner_link)]
ParticipantLink = Annotated[AuthorizedLink, Depends(get_participant_link)]
