"""Runs a uvicorn process for tests and benchmarks."""

import os
import re
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.database import PROJECT_DIRECTORY

STARTUP_LOG_PATTERN = re.compile(r"Uvicorn running on (\S+) ")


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


def create_http_client(base_url: str) -> httpx.Client:
    return httpx.Client(base_url=base_url, timeout=60, trust_env=False)


@contextmanager
def run_server_process(
    environment: Mapping[str, str],
    log_path: Path,
    factory: str = "app.main:create_app",
    command_prefix: Sequence[str] = (),
) -> Iterator[ServerProcess]:
    """Serve `factory` with `environment` until the block ends, then send SIGKILL."""
    command = [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", "0", "--ws", "none"]
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            [*command_prefix, *command],
            cwd=PROJECT_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )

    def find_base_urls() -> list[str]:
        if process.poll() is not None:
            raise RuntimeError(f"The server exited during startup:\n{log_path.read_text()}")
        return STARTUP_LOG_PATTERN.findall(log_path.read_text())

    try:
        wait_until(find_base_urls)
        with create_http_client(find_base_urls()[0]) as http:
            yield ServerProcess(process, http)
    finally:
        process.kill()
        process.wait()
