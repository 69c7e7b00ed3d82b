import socket
import subprocess
from pathlib import Path

from dev.faults.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
    return port


class Service:
    """A child process that can be killed and started again, with one log file."""

    def __init__(self, command: list[str], environment: dict[str, str], log_path: Path) -> None:
        self._command = command
        self._environment = environment
        self._process: subprocess.Popen[bytes] | None = None
        self.log_path = log_path

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )

    def kill(self) -> None:
        if self._process:
            self._process.kill()
            self._process.wait()

    def wait_for_new_log(self, text: str) -> None:
        offset = self.log_path.stat().st_size
        wait_until(
            lambda: text.encode() in self.log_path.read_bytes()[offset:],
            f"{self.log_path} has {text!r}",
        )
