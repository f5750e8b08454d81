"""Stops a process at a chosen statement with a lock, and observes PostgreSQL's sessions."""

from contextlib import asynccontextmanager

from sqlalchemy import text

from tests.faults.processes import wait_until


async def fetch_values(engine, query, **parameters):
    """Each call has its own transaction, because `pg_stat_activity` is fixed within one."""
    async with engine.begin() as connection:
        return (await connection.scalars(text(query), parameters)).all()


@asynccontextmanager
async def hold_lock(engine, statement):
    """Hold the locks of `statement`. Yield a function that waits for a session that they block."""
    async with engine.connect() as connection:
        await connection.execute(text(statement))
        holder_pid = await connection.scalar(text("SELECT pg_backend_pid()"))
        query = "SELECT pid FROM pg_stat_activity WHERE :pid = ANY(pg_blocking_pids(pid))"
        yield lambda: wait_until(lambda: fetch_values(engine, query, pid=holder_pid))


async def wait_until_blocked(engine):
    """Wait until any session of the database waits for a lock."""
    query = """SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'"""
    await wait_until(lambda: fetch_values(engine, query))


async def fetch_job_lock_holders(engine, job_name):
    return await fetch_values(
        engine,
        """SELECT pid FROM pg_locks JOIN pg_stat_activity USING (pid)
        WHERE datname = current_database() AND locktype = 'advisory' AND granted
            AND objid = CAST(hashtext(:lock_name) AS oid)""",
        lock_name=f"job:{job_name}",
    )


async def wait_until_connected(engine, process_count):
    """Wait until that many processes listen for signals and have sent a heartbeat or run a job."""
    query = """SELECT pid FROM pg_stat_activity WHERE datname = current_database()
        AND (query = 'SELECT 1' OR query LIKE 'SELECT pg_%advisory_%lock(hashtext($1))')"""

    async def has_all_processes():
        return len(await fetch_values(engine, query)) == process_count

    await wait_until(has_all_processes)
