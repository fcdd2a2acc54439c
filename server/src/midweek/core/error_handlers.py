"""Gives every error response the shape of `ErrorResponse`."""

import json
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from midweek.core.errors import ApiError, NotFoundError, ValidationFailedError
from midweek.core.validation import convert_validation_errors


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> Response:
    # json.dumps escapes a lone surrogate in a field name, which JSONResponse fails to encode.
    return Response(
        json.dumps(error.to_payload()), error.status_code, headers or error.get_headers(), "application/json"
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        return build_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        # FastAPI wraps any exception from reading the body, including those of BodyLimitMiddleware.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        if error.status_code == status.HTTP_404_NOT_FOUND:
            return build_error_response(NotFoundError("route"))
        if error.status_code == status.HTTP_405_METHOD_NOT_ALLOWED:
            return build_error_response(MethodNotAllowedError(f"method {request.method} not allowed"), error.headers)
        return build_error_response(ValidationFailedError({"body": error.detail}))
