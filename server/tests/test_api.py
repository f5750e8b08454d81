async def test_health_is_ok(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_route_has_error_code(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
