import socket

from click.testing import CliRunner

from dev.server.__main__ import run_server


def test_unreachable_database_exits_with_message_naming_setting():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{bound_socket.getsockname()[1]}/braise"

        result = CliRunner().invoke(run_server, env={"DATABASE_URL": database_url})

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: Cannot use PostgreSQL at DATABASE_URL: ")
