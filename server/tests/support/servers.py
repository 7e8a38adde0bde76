"""Real HTTP servers on loopback. Each socket listens before its server starts, so clients need not poll."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from threading import Thread

import uvicorn


@contextmanager
def run_server_thread(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def run_production_process(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["--factory", "braise.main:create_production_app", "--fd", str(listener.fileno())]
        with subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments], env=os.environ | environment, pass_fds=[listener.fileno()]
        ) as process:
            try:
                yield f"127.0.0.1:{listener.getsockname()[1]}"
            finally:
                process.terminate()
