import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter for uvicorn's access log, which passes the request target in `record.args`."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def redact_coordinates_from_logs() -> None:
    """Keep the URLs of inbound and outbound weather requests, which hold coordinates, unlogged."""
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
    for logger_name in ("httpx2", "httpcore2"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
