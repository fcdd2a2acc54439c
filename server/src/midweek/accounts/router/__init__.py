from fastapi import APIRouter

from midweek.accounts.router import access_log, credentials, profiles, sign_in

router = APIRouter()
router.include_router(sign_in.router)
router.include_router(credentials.router)
router.include_router(profiles.router)
router.include_router(access_log.router)
