"""Renders every failure as an `ErrorResponse`."""

from http import HTTPStatus

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from stallwatch.errors import ApiError, ConflictError, InvalidFieldError, ServiceUnavailableError
from stallwatch.schemas import ApiModel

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


def _render_api_error(error: ApiError) -> JSONResponse:
    retry_after = error.retry_after_seconds
    body = ErrorResponse(
        code=error.code, message=error.message, fields=error.fields, retry_after_seconds=retry_after
    )
    headers = {"Retry-After": str(retry_after)} if retry_after else None
    return _render_response(error.status_code, body, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return _render_api_error(error)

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
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return _render_response(error.status_code, body, dict(error.headers or {}))

    @app.exception_handler(exc.IntegrityError)
    async def handle_concurrent_deletion(_: Request, error: exc.IntegrityError) -> JSONResponse:
        """Report a row, such as an account, that was deleted while the request referred to it."""
        if getattr(error.orig, "sqlstate", None) != asyncpg.ForeignKeyViolationError.sqlstate:
            raise error
        return _render_api_error(ConflictError("A row that the request refers to was deleted"))

    @app.exception_handler(ConnectionError)
    @app.exception_handler(TimeoutError)
    @app.exception_handler(exc.TimeoutError)
    @app.exception_handler(exc.InterfaceError)
    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(asyncpg.CannotConnectNowError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return _render_api_error(ServiceUnavailableError("The database is unavailable"))
