import contextlib
import os
import signal
import subprocess
from collections.abc import Callable
from pathlib import Path
from typing import IO

STOP_TIMEOUT = 20


class Process:
    """A background process whose stdout and stderr accumulate in `output_path` across restarts."""

    def __init__(
        self, spawn: Callable[[IO[bytes]], "subprocess.Popen[str]"], output_path: Path
    ) -> None:
        self._spawn = spawn
        self.output_path = output_path
        self.start()

    @property
    def pid(self) -> int:
        """The PID as seen by the test process, not inside the host."""
        return self._child.pid

    @property
    def is_running(self) -> bool:
        return self._child.poll() is None

    def start(self) -> None:
        with self.output_path.open("ab") as output:
            self._child = self._spawn(output)

    def wait(self, timeout: float = 60) -> int:
        return self._child.wait(timeout)

    def stop(self, stop_signal: signal.Signals = signal.SIGTERM) -> None:
        """Request an orderly exit and wait for it."""
        self._child.send_signal(stop_signal)
        self.wait(STOP_TIMEOUT)

    def kill(self) -> None:
        """Simulate a crash: SIGKILL the process group."""
        if self.is_running:
            with contextlib.suppress(ProcessLookupError):
                os.killpg(self.pid, signal.SIGKILL)
            self.wait()

    def read_output(self) -> str:
        return self.output_path.read_text(errors="replace")
