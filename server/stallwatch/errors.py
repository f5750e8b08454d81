"""Errors that the API reports. The app translates each one by its `code`."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int] = 400
    code: ClassVar[str] = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidFieldError(ApiError):
    """A request field that is well-formed but not acceptable. `field` is its JSON name."""

    status_code = 422
    code = "validation_error"

    def __init__(self, field: str, reason: str) -> None:
        super().__init__(f"{field}: {reason}", fields={field: reason})


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalServerError(ApiError):
    status_code = 500
    code = "internal_server_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
