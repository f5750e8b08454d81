import pytest

from stallwatch.community.name_check import MAX_POSTS_PER_GROUP
from tests.factories.community import create_scam_post


async def count_matches(client, name, **parameters):
    """Return the exact and look-alike counts."""
    result = (await client.get("/name-checks", params={"name": name, **parameters})).json()
    return result["exact"]["count"], result["lookAlike"]["count"]


@pytest.mark.parametrize(
    ("name", "expected_counts"),
    [
        ("Lil Orc", (1, 0)),
        (" lil  orc ", (1, 0)),
        ("LilOrc", (1, 0)),
        ("Lil\u200b Ｏrc", (1, 0)),
        ("LiI Orc", (0, 1)),
        ("Li1 0rc", (0, 1)),
        ("Lil", (0, 0)),
        ("%", (0, 0)),
    ],
)
async def test_separates_exact_matches_from_look_alikes(
    session, author, reader_client, name, expected_counts
):
    await create_scam_post(session, author, "Lil Orc")

    assert await count_matches(reader_client, name) == expected_counts


async def test_filters_by_server(session, author, reader_client):
    await create_scam_post(session, author, "Trickster", server="RO")

    assert await count_matches(reader_client, "Trickster", server="RoZ") == (0, 0)


async def test_hidden_report_is_not_counted_even_for_its_author(session, author, author_client):
    await create_scam_post(session, author, "Trickster", is_hidden=True)

    assert await count_matches(author_client, "Trickster") == (0, 0)


async def test_count_covers_posts_beyond_the_returned_ones(session, author, reader_client):
    for _ in range(MAX_POSTS_PER_GROUP + 1):
        await create_scam_post(session, author, "사기꾼")

    exact = (await reader_client.get("/name-checks", params={"name": "사기꾼"})).json()["exact"]

    assert (exact["count"], len(exact["posts"])) == (MAX_POSTS_PER_GROUP + 1, MAX_POSTS_PER_GROUP)
