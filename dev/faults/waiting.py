import time
from collections.abc import Callable

TIMEOUT_SECONDS = 120
CHECK_INTERVAL_SECONDS = 0.2


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {TIMEOUT_SECONDS} seconds until {description}")
        time.sleep(CHECK_INTERVAL_SECONDS)
