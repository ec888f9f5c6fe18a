import logging


def configure_logging(level: str) -> None:
    logging.basicConfig(level=level, format="%(asctime)s [%(process)d] %(levelname)s %(name)s: %(message)s")
    # Below WARNING, these libraries log every request or job, and botocore logs its credentials' signatures.
    for logger_name in ("botocore", "celery", "httpcore", "httpx"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
