"""Looks a character name up in the scam board."""

from sqlalchemy import ColumnElement, and_, func
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.community.models import Post
from stallwatch.community.post_queries import select_posts, serialize_posts
from stallwatch.community.schemas import NameCheckResponse, NameMatches
from stallwatch.community.visibility import is_listed
from stallwatch.game_server import GameServer
from stallwatch.normalization import normalize_text

MAX_POSTS_PER_GROUP = 20

_CONFUSABLE_CHARACTERS = str.maketrans("i1|0", "lllo")


def compute_skeleton(name: str) -> str:
    """Return a key that is equal for names which differ only in I/l/1/| and O/0."""
    return normalize_text(name).translate(_CONFUSABLE_CHARACTERS)


async def check_name(
    session: AsyncSession, *, name: str, server: GameServer | None, viewer: User
) -> NameCheckResponse:
    is_candidate = and_(
        Post.suspect_skeleton == compute_skeleton(name),
        ~Post.is_hidden,
        is_listed(Post, viewer=viewer),
    )
    if server:
        is_candidate &= Post.server == server
    is_exact = Post.normalized_suspect_name == normalize_text(name)
    return NameCheckResponse(
        exact=await _find_matches(session, is_candidate & is_exact, viewer),
        look_alike=await _find_matches(session, is_candidate & ~is_exact, viewer),
    )


async def _find_matches(
    session: AsyncSession, condition: ColumnElement[bool], viewer: User
) -> NameMatches:
    result = await session.execute(
        select_posts()
        .add_columns(func.count().over())
        .where(condition)
        .order_by(Post.created_at.desc(), Post.id.desc())
        .limit(MAX_POSTS_PER_GROUP)
    )
    rows = result.all()
    posts = await serialize_posts(session, posts=[post for post, _ in rows], viewer=viewer)
    return NameMatches(count=rows[0][1] if rows else 0, posts=posts)
