import pytest
from hypothesis import given
from hypothesis import strategies as st

from stallwatch.community import post_queries
from stallwatch.community.models import Board
from stallwatch.community.search_tokens import tokenize_document, tokenize_query
from tests.factories.community import create_post, create_scam_post


async def count_results(client, query):
    return len((await client.get("/posts", params={"q": query})).json()["items"])


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Cheap Elunium", "ELUNIUM"),
        ("Cheap Elunium", "elu"),
        ("Cheap Elunium", "  elunium   cheap "),
        ("Cheap Elunium", "Ｅｌｕｎｉｕｍ"),
        ("Bow of the Orc’s archer", "orc's"),
        ("Counterattacking knights", "counterattacking"),
        ("+7 Blade [4]", "+7 blade"),
        ("포링카드를 팝니다", "카드"),
        ("포링카드를 팝니다", "포링 카드"),
        ("포링 카드 팝니다", "포링카드"),
        ("좋은 활을 샀어요", "활"),
        ("RoZ에서 사냥", "roz"),
    ],
)
async def test_query_finds_post(session, author, reader_client, text, query):
    await create_post(session, author, title="Notice", body=text)

    assert await count_results(reader_client, query) == 1


@pytest.mark.parametrize("query", ["oridecon", "elunium oridecon", "%", "_", "\\", "카드", "{}"])
async def test_query_without_match_finds_nothing(session, author, reader_client, query):
    await create_post(session, author, title="Cheap Elunium")

    assert await count_results(reader_client, query) == 0


@pytest.mark.parametrize("dense_match_count", [2, 100])
async def test_search_pages_newest_first_with_either_plan(
    session, author, reader_client, monkeypatch, dense_match_count
):
    monkeypatch.setattr(post_queries, "DENSE_MATCH_COUNT", dense_match_count)
    for title in ["Elunium 1", "Elunium 2", "Oridecon", "Elunium 3"]:
        await create_post(session, author, title=title)
    await create_post(session, author, title="Elunium tips", board=Board.TIPS)
    parameters = {"q": "elunium", "board": "free", "limit": 2}

    first_page = (await reader_client.get("/posts", params=parameters)).json()
    parameters["cursor"] = first_page["nextCursor"]
    second_page = (await reader_client.get("/posts", params=parameters)).json()

    titles = [post["title"] for post in first_page["items"] + second_page["items"]]
    assert titles == ["Elunium 3", "Elunium 2", "Elunium 1"]


async def test_search_covers_the_suspect_name(session, author, reader_client):
    await create_scam_post(session, author, "Trickster")

    assert await count_results(reader_client, "trickster") == 1


async def test_search_follows_an_edit(session, author, author_client):
    post = await create_post(session, author, title="Cheap Elunium")

    await author_client.put(f"/posts/{post.id}", json={"title": "Cheap Oridecon"})

    assert await count_results(author_client, "elunium") == 0
    assert await count_results(author_client, "oridecon") == 1


@given(st.text(), st.text(), st.text())
def test_document_has_all_tokens_of_a_phrase_in_it(before, phrase, after):
    document_tokens = tokenize_document(f"{before} {phrase} {after}")

    assert set(tokenize_query(phrase)) <= set(document_tokens)
