"""Errors that the API returns. A `message` names the parameter and its value, or for private text the length."""

from uuid import UUID

from midweek.core.schemas import ErrorResponse


class ApiError(Exception):
    """A subclass sets `status_code` and `code`; the `code` argument overrides the latter."""

    status_code = 500
    code = "internal_error"

    def __init__(self, message: str, *, code: str | None = None, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.fields = fields

    def to_payload(self) -> dict[str, object]:
        return ErrorResponse(code=self.code, message=self.message, fields=self.fields).model_dump(exclude_none=True)

    def get_headers(self) -> dict[str, str]:
        return {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class InvalidCredentialsError(UnauthorizedError):
    """A wrong password or code. The app shows `message` to the user."""

    code = "invalid_credentials"


class ChallengeExpiredError(UnauthorizedError):
    code = "challenge_expired"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class ReauthenticationRequiredError(ForbiddenError):
    code = "reauthentication_required"


class NotFoundError(ApiError):
    """The resource is missing, archived or someone else's; the reply does not tell which."""

    status_code = 404
    code = "not_found"

    def __init__(self, resource_type: str, resource_id: UUID | None = None) -> None:
        super().__init__(f"{resource_type} {resource_id} not found" if resource_id else f"{resource_type} not found")
        self.resource_type = resource_type
        self.resource_id = resource_id


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class GoneError(ApiError):
    status_code = 410
    code = "gone"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "unsupported_file_type"


class ValidationFailedError(ApiError):
    """`fields` maps each invalid parameter, by its name in the API, to the reason."""

    status_code = 422
    code = "validation_failed"

    def __init__(self, fields: dict[str, str], *, code: str | None = None) -> None:
        super().__init__("; ".join(f"{name}: {reason}" for name, reason in fields.items()), code=code, fields=fields)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
