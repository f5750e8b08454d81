class SourceError(Exception):
    """A stall site gave no usable page. It is never treated as an empty result."""

    def __init__(
        self, message: str, *, status_code: int | None = None, retry_after_seconds: float = 0
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.retry_after_seconds = retry_after_seconds


class HostPausedError(SourceError):
    """No request was sent, because an earlier failure paused the host."""
