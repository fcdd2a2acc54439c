import logging
from typing import Literal

from fastapi import APIRouter

from midweek.core.context import RequestContext
from midweek.core.database import DatabaseUnavailableError, check_database_connection
from midweek.core.errors import ServiceUnavailableError
from midweek.core.schemas import ApiModel

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(context: RequestContext) -> HealthResponse:
    try:
        await check_database_connection(context.runtime.engine)
    except DatabaseUnavailableError as error:
        logger.error("health check failed: %s", error)
        raise ServiceUnavailableError("the database did not answer SELECT 1") from error
    return HealthResponse(status="ok")
