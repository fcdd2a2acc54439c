import logging
from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from midweek.core.context import RequestContext
from midweek.core.errors import ServiceUnavailableError
from midweek.core.logging import describe_exception
from midweek.core.schemas import ApiModel

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: RequestContext) -> HealthResponse:
    try:
        await context.db_session.exec(select(1))
    except Exception as error:
        logger.error("health check failed: %s", describe_exception(error))
        raise ServiceUnavailableError("the database did not answer SELECT 1") from error
    return HealthResponse(status="ok")
