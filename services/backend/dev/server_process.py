"""Runs a uvicorn process for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.database import PROJECT_DIRECTORY

HOST = "127.0.0.1"
PORT_RANGE = range(8100, 8200)


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    http: httpx.Client


def wait_until(condition: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s.")
        time.sleep(0.01)


def bind_free_port() -> socket.socket:
    for port in PORT_RANGE:
        with suppress(OSError):
            return socket.create_server((HOST, port))
    raise RuntimeError(f"No port in {PORT_RANGE} is free.")


def create_http_client(port: int) -> httpx.Client:
    return httpx.Client(base_url=f"http://{HOST}:{port}", timeout=60, trust_env=False)


@contextmanager
def run_server_process(
    environment: Mapping[str, str],
    log_path: Path,
    factory: str = "app.main:create_app",
    command_prefix: Sequence[str] = (),
) -> Iterator[ServerProcess]:
    """Serve `factory` with `environment` until the block ends, then send SIGKILL."""
    with bind_free_port() as listener:
        port = listener.getsockname()[1]
    command = [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", str(port)]
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            [*command_prefix, *command],
            cwd=PROJECT_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )

    def is_listening() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"The server exited during startup:\n{log_path.read_text()}")
        return "Uvicorn running on" in log_path.read_text()

    try:
        wait_until(is_listening)
        with create_http_client(port) as http:
            yield ServerProcess(process, http)
    finally:
        process.kill()
        process.wait()
