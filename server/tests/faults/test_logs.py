"""Reads what real processes write to stdout and stderr while they handle secrets and fail."""

import json
import re
from contextlib import asynccontextmanager

from sqlalchemy import text

from dev.fakes.push_relay.relay import Mode
from tests.faults.alert_state import create_matches
from tests.faults.processes import open_socket, run_api, run_worker, wait_until

EMAIL = "mirelle@example.com"
PUSH_TOKEN = "private-push-token"


@asynccontextmanager
async def reject_new_rows(engine, table_name):
    """Make each insert fail with an error whose detail quotes the whole row."""
    alter_table = f"ALTER TABLE {table_name}"
    async with engine.begin() as connection:
        await connection.execute(
            text(f"{alter_table} ADD CONSTRAINT ck_test CHECK (false) NOT VALID")
        )
    try:
        yield
    finally:
        async with engine.begin() as connection:
            await connection.execute(text(f"{alter_table} DROP CONSTRAINT ck_test"))


def list_failed_constraints(log):
    """It also fails on any line that is not JSON."""
    entries = map(json.loads, log.splitlines())
    errors = (error for entry in entries for error in entry.get("exception", []))
    return {error["constraint_name"] for error in errors if "constraint_name" in error}


async def test_api_logs_failures_without_secrets(settings, engine, session, mailbox, capfd):
    async with run_api(settings) as api:
        await api.post("/auth/codes", json={"email": EMAIL})
        credentials = {"email": EMAIL, "code": mailbox.latest_codes[EMAIL]}
        async with reject_new_rows(engine, "users"):
            failed_sign_in = await api.post("/auth/tokens", json=credentials)
        token = (await api.post("/auth/tokens", json=credentials)).json()["token"]
        headers = {"Authorization": f"Bearer {token}"}
        async with open_socket(api, headers), reject_new_rows(engine, "devices"):
            device = {"pushToken": PUSH_TOKEN, "platform": "ios"}
            await api.post("/devices", json=device, headers=headers)

    log = "".join(capfd.readouterr())
    assert failed_sign_in.json()["code"] == "internal_server_error"
    assert list_failed_constraints(log) == {"ck_test"}
    secrets = (EMAIL, token, PUSH_TOKEN, settings.secret_key.get_secret_value())
    assert [secret for secret in secrets if secret in log] == []
    # A timestamp's microseconds can equal the code.
    assert not re.search(rf"(?<![.\d]){credentials['code']}", log)


async def test_worker_logs_failures_without_secrets(settings, engine, session, rule, relay, capfd):
    settings.push_relay_token = "private-relay-token"
    relay.controls.mode = Mode.GARBAGE
    chunks = []

    def read_log():
        chunks.extend(capfd.readouterr())
        return "".join(chunks)

    async with run_worker(settings):
        async with reject_new_rows(engine, "alert_events"):
            [listing_id] = await create_matches(session, 1)
            await wait_until(lambda: "job_failed" in read_log())
        await wait_until(lambda: "pushes_failed" in read_log())

    assert list_failed_constraints(read_log()) == {"ck_test"}
    secrets = (listing_id, "push-token", settings.push_relay_token)
    assert [secret for secret in secrets if secret in read_log()] == []
