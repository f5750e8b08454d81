"""Renders every failure as an `ErrorResponse`."""

from http import HTTPStatus

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from stallwatch.database import OUTAGE_ERRORS
from stallwatch.errors import (
    ApiError,
    ConflictError,
    InternalServerError,
    InvalidFieldError,
    ServiceUnavailableError,
)
from stallwatch.schemas import ApiModel

# The name of this status depends on the Python version, and a code must be stable.
_CODES_BY_STATUS = {413: "content_too_large"}

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    retry_after_seconds: int | None = None


def _render_response(
    status_code: int, error: ErrorResponse, headers: dict[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def render_api_error(error: ApiError) -> JSONResponse:
    retry_after = error.retry_after_seconds
    body = ErrorResponse(
        code=error.code, message=error.message, fields=error.fields, retry_after_seconds=retry_after
    )
    headers = {"Retry-After": str(retry_after)} if retry_after else None
    return _render_response(error.status_code, body, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The first part of a location is its source: "body", "query" or "path".
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
            for detail in error.errors()
        }
        message = "; ".join(f"{field}: {reason}" for field, reason in fields.items())
        body = ErrorResponse(code=InvalidFieldError.code, message=message, fields=fields)
        return _render_response(InvalidFieldError.status_code, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _CODES_BY_STATUS.get(error.status_code, HTTPStatus(error.status_code).name.lower())
        body = ErrorResponse(code=code, message=error.detail)
        return _render_response(error.status_code, body, dict(error.headers or {}))

    @app.exception_handler(exc.IntegrityError)
    async def handle_concurrent_deletion(_: Request, error: exc.IntegrityError) -> JSONResponse:
        """Report a row, such as an account, that was deleted while the request referred to it."""
        if getattr(error.orig, "sqlstate", None) != asyncpg.ForeignKeyViolationError.sqlstate:
            raise error
        return render_api_error(ConflictError("A row that the request refers to was deleted"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, _error: Exception) -> JSONResponse:
        """Starlette raises the error again after this response, and Uvicorn logs it."""
        return render_api_error(InternalServerError("The server failed; its log has the cause"))

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return render_api_error(ServiceUnavailableError("The database is unavailable"))

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
