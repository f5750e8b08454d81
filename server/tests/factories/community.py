from io import BytesIO

from PIL import Image

from stallwatch.community.models import Board, Comment, Post
from stallwatch.community.posts import build_post_columns
from stallwatch.community.schemas import PostContent


async def create_post(
    session,
    author,
    *,
    board=Board.FREE,
    title="Where to farm Elunium",
    body="",
    server=None,
    suspect_name=None,
    **overrides,
):
    content = PostContent(title=title, body=body, server=server, suspect_name=suspect_name)
    post = Post(author_id=author.id, **build_post_columns(board, content), **overrides)
    session.add(post)
    await session.commit()
    return post


async def create_scam_post(session, author, suspect_name, *, server="RO", **overrides):
    return await create_post(
        session, author, board=Board.SCAM, server=server, suspect_name=suspect_name, **overrides
    )


async def create_comment(session, post, author, **overrides):
    comment = Comment(post_id=post.id, author_id=author.id, **{"body": "Thanks!"} | overrides)
    session.add(comment)
    await session.commit()
    return comment


def create_image_bytes(image=None, image_format="PNG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **save_options)
    return output.getvalue()


async def post_image(client, content):
    return await client.post("/images", files={"file": ("photo.jpg", content, "image/jpeg")})


async def upload_image(client):
    """Upload a small image and return its id."""
    response = await post_image(client, create_image_bytes())
    return response.raise_for_status().json()["id"]
