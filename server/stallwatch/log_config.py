import logging
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

# Attributes of database and system errors that hold codes and schema names, never values.
_SAFE_ERROR_ATTRIBUTES = ("errno", "sqlstate", "table_name", "column_name", "constraint_name")


def configure_logging() -> None:
    """Write the logs of the server and its libraries to stderr, one JSON object a line."""
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_describe_exception_info),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(ensure_ascii=False),
            foreign_pre_chain=[*shared_processors, _keep_first_line],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("stallwatch").setLevel(logging.INFO)


def _keep_first_line(_logger: WrappedLogger, _level: str, entry: EventDict) -> EventDict:
    """The further lines of a library's message quote objects, as asyncio's do an exception."""
    return {**entry, "event": str(entry["event"]).partition("\n")[0]}


def _describe_exception_info(exc_info: ExcInfo) -> list[dict[str, object]]:
    return _describe_errors([exc_info[1]])


def _describe_errors(errors: list[BaseException]) -> list[dict[str, object]]:
    """Describe `errors`, their causes and their group members, outermost first.

    Messages are left out, because they quote input: PostgreSQL's repeat the failing row.
    """
    for error in errors:  # The list grows during the iteration.
        members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
        for related_error in (error.__cause__ or error.__context__, *members):
            if related_error is not None and related_error not in errors:
                errors.append(related_error)
    return [_describe_error(error) for error in errors]


def _describe_error(error: BaseException) -> dict[str, object]:
    attributes = {name: getattr(error, name, None) for name in _SAFE_ERROR_ATTRIBUTES}
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{name: value for name, value in attributes.items() if value is not None},
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
