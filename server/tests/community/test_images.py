from datetime import timedelta

import pytest

from stallwatch.clock import get_current_time
from stallwatch.community.image_encoding import encode_image
from stallwatch.community.images import (
    MAX_IMAGE_BYTES,
    UNATTACHED_IMAGE_LIFETIME,
    UPLOAD_RATE_LIMIT,
    delete_user_images,
)
from stallwatch.community.jobs import clean_up_images
from tests.factories.community import create_image_bytes, create_post, post_image, upload_image


def list_stored_files(settings):
    return list(settings.upload_directory.rglob("*.webp"))


async def publish_images(client, image_ids):
    return await client.post(
        "/posts", json={"board": "free", "title": "Screenshots", "imageIds": image_ids}
    )


async def test_post_lists_images_in_the_given_order(author_client):
    image_ids = [await upload_image(author_client) for _ in range(3)][::-1]

    post = (await publish_images(author_client, image_ids)).json()

    assert post["images"] == [{"id": id_, "width": 40, "height": 20} for id_ in image_ids]


async def test_post_accepts_image_ids_as_images(author_client):
    image_id = await upload_image(author_client)
    request = {"board": "free", "title": "Screenshots", "images": [image_id]}

    post = (await author_client.post("/posts", json=request)).json()

    assert [image["id"] for image in post["images"]] == [image_id]


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_attached_image_is_served_to_members(author_client, reader_client, size):
    image_id = await upload_image(author_client)
    await publish_images(author_client, [image_id])

    response = await reader_client.get(f"/images/{image_id}", params={"size": size})

    assert (response.status_code, response.headers["content-type"]) == (200, "image/webp")


async def test_unattached_image_is_served_to_its_owner_only(author_client, reader_client):
    image_id = await upload_image(author_client)

    assert (await author_client.get(f"/images/{image_id}")).status_code == 200
    assert (await reader_client.get(f"/images/{image_id}")).status_code == 404


async def test_image_of_hidden_post_is_not_served(session, author, author_client, reader_client):
    post = await create_post(session, author)
    image_id = await upload_image(author_client)
    await author_client.put(f"/posts/{post.id}", json={"title": "Look", "imageIds": [image_id]})
    post.is_hidden = True
    await session.commit()

    assert (await reader_client.get(f"/images/{image_id}")).status_code == 404


async def test_cannot_attach_image_of_another_account(author_client, reader_client):
    image_ids = [await upload_image(reader_client), await upload_image(author_client)]

    error = (await publish_images(reader_client, image_ids)).json()

    assert (error["code"], list(error["fields"])) == ("image_unavailable", ["imageIds.1"])
    assert (await reader_client.get("/posts")).json()["items"] == []


async def test_cannot_attach_image_to_second_post(author_client):
    image_id = await upload_image(author_client)
    await publish_images(author_client, [image_id])

    response = await publish_images(author_client, [image_id])

    assert response.json()["code"] == "image_unavailable"


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (bytes(MAX_IMAGE_BYTES + 1), (413, "image_too_large")),
        (b"plain text", (415, "image_format_unsupported")),
        (create_image_bytes()[:60], (422, "image_corrupt")),
    ],
    ids=["oversized", "text", "truncated"],
)
async def test_refused_upload_names_the_cause_and_stores_nothing(
    author_client, settings, content, expected_error
):
    response = await post_image(author_client, content)

    assert (response.status_code, response.json()["code"]) == expected_error
    assert list_stored_files(settings) == []


async def test_endless_upload_is_cut_off(author_client):
    async def generate_endless_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        while True:
            yield bytes(1024 * 1024)

    response = await author_client.post(
        "/images",
        content=generate_endless_body(),
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert response.status_code == 413


async def test_uploads_are_rate_limited(author_client):
    for _ in range(UPLOAD_RATE_LIMIT.max_hits):
        await upload_image(author_client)

    assert (await post_image(author_client, create_image_bytes())).status_code == 429


async def test_refused_uploads_count_toward_rate_limit(author_client):
    for _ in range(UPLOAD_RATE_LIMIT.max_hits):
        await post_image(author_client, b"plain text")

    assert (await post_image(author_client, b"plain text")).status_code == 429


async def test_upload_holds_no_connection_while_encoding(engine, author_client, monkeypatch):
    connection_counts = []

    def count_connections_and_encode(source):
        connection_counts.append(engine.pool.checkedout())
        return encode_image(source)

    monkeypatch.setattr("stallwatch.community.images.encode_image", count_connections_and_encode)

    await upload_image(author_client)

    assert connection_counts == [0]


async def test_edit_deletes_files_of_removed_image(author_client, settings):
    kept_id, removed_id = await upload_image(author_client), await upload_image(author_client)
    post = (await publish_images(author_client, [kept_id, removed_id])).json()

    response = await author_client.put(
        f"/posts/{post['id']}", json={"title": "One left", "imageIds": [kept_id]}
    )

    assert [image["id"] for image in response.json()["images"]] == [kept_id]
    assert len(list_stored_files(settings)) == 2


async def test_deleting_post_deletes_its_files(author_client, settings):
    post = (await publish_images(author_client, [await upload_image(author_client)])).json()

    await author_client.delete(f"/posts/{post['id']}")

    assert list_stored_files(settings) == []


async def test_deleting_user_images_covers_attached_and_unattached(
    session, author, author_client, settings
):
    await publish_images(author_client, [await upload_image(author_client)])
    await upload_image(author_client)

    await delete_user_images(session, user_id=author.id, upload_directory=settings.upload_directory)

    assert list_stored_files(settings) == []


async def test_cleanup_deletes_only_old_unattached_images(author_client, job_context, time_machine):
    old_id, attached_id = await upload_image(author_client), await upload_image(author_client)
    await publish_images(author_client, [attached_id])
    time_machine.move_to(get_current_time() + UNATTACHED_IMAGE_LIFETIME + timedelta(minutes=1))
    recent_id = await upload_image(author_client)

    await clean_up_images(job_context)

    responses = [
        await author_client.get(f"/images/{id_}") for id_ in (old_id, attached_id, recent_id)
    ]
    assert [response.status_code for response in responses] == [404, 200, 200]
