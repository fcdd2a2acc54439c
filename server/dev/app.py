from fastapi import FastAPI

from dev.clock import OverridableClock, TimeHeaderMiddleware
from dev.routes import create_dev_router
from dev.stand_ins import InboxMailer, WebSocketPushSender
from midweek.accounts.passwords import BcryptPasswordHasher
from midweek.core.protocols import Services
from midweek.core.settings import Settings
from midweek.files.storage import DirectoryFileStorage
from midweek.main import create_app

# bcrypt's minimum, because the seed and every end-to-end test create accounts.
BCRYPT_ROUNDS = 4


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = InboxMailer()
    push_sender = WebSocketPushSender()
    services = Services(
        clock=OverridableClock(),
        mailer=mailer,
        push_sender=push_sender,
        file_storage=DirectoryFileStorage(settings.file_storage_directory),
        password_hasher=BcryptPasswordHasher(BCRYPT_ROUNDS),
    )
    app = create_app(settings, services)
    app.include_router(create_dev_router(mailer, push_sender))
    app.add_middleware(TimeHeaderMiddleware)
    return app
