from sqlalchemy import text

from stallwatch.database import create_engine, create_session_factory


async def test_health_is_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_route_has_error_code(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_stopped_local_database_gives_503(app, client, tmp_path):
    """A stopped PostgreSQL removes its socket file, which raises no ConnectionError."""
    engine = create_engine(f"postgresql:///stallwatch?host={tmp_path}")
    app.state.session_factory = create_session_factory(engine)

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_statement_past_its_timeout_gives_503(app, client, session, database_url):
    engine = create_engine(database_url, timeout_seconds=0.5)
    app.state.session_factory = create_session_factory(engine)
    await session.execute(text("LOCK TABLE items"))

    response = await client.get("/items")
    await engine.dispose()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
