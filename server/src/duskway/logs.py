"""Logging that keeps error types and stack frames, and never a request value."""

import logging
import traceback


class RedactingFormatter(logging.Formatter):
    """Omits exception messages and library log arguments: either can quote a request.

    Messages of `duskway.*` loggers are printed in full, so their callers must pass no request
    value.
    """

    def format(self, record: logging.LogRecord) -> str:
        lines = [f"{record.levelname} {record.name}: {format_message(record)}"]
        if record.exc_info and record.exc_info[1]:
            lines += format_exception(record.exc_info[1], seen_ids=set())
        return "\n".join(lines)


def format_message(record: logging.LogRecord) -> str:
    if record.name.partition(".")[0] == "duskway":
        return record.getMessage()
    # With arguments, `msg` is a constant template. Without, it may already contain values.
    source = f"{record.module}.{record.funcName}, line {record.lineno}"
    return f"{record.msg} ({source})" if record.args else source


def format_exception(error: BaseException, seen_ids: set[int]) -> list[str]:
    """Return the type and frames of `error`, followed by those of its causes."""
    seen_ids.add(id(error))
    lines = [f"{type(error).__module__}.{type(error).__qualname__}"]
    lines += [
        f"  {frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    for cause in (*members, error.__cause__ or error.__context__):
        if cause is not None and id(cause) not in seen_ids:
            lines += ["caused by", *format_exception(cause, seen_ids)]
    return lines


def configure_logging() -> None:
    """Send warnings and errors, and Duskway's own INFO messages, to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("duskway").setLevel(logging.INFO)
    logging.captureWarnings(True)
