from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import Block, Locale
from stallwatch.alerts.event_writer import EventContent, NewEvent, store_events
from stallwatch.alerts.messages import MESSAGES
from stallwatch.alerts.models import AlertEventKind, AlertReferenceType, AlertType
from stallwatch.alerts.rule_lookup import load_rule_lookup
from stallwatch.game_server import GameServer
from stallwatch.normalization import normalize_text


async def match_recruit(
    session: AsyncSession,
    *,
    recruit_id: UUID,
    author_id: UUID,
    server: GameServer,
    title: str,
    purpose_labels: Mapping[Locale, str],
) -> None:
    """Fire the party rules that match a new recruit's title, or its purpose in any language.

    The rules of the author, and of users who blocked the author, are skipped.
    """
    texts = [normalize_text(text) for text in (title, *purpose_labels.values())]
    lookup = await load_rule_lookup(
        session, server=server, rule_types=[AlertType.PARTY], normalized_texts=texts
    )
    blockers = select(Block.blocker_id).where(Block.blocked_id == author_id)
    skipped_user_ids = {author_id, *await session.scalars(blockers)}
    contents = {
        locale: EventContent(
            actor_id=author_id,
            kind=AlertEventKind.PARTY,
            server=server,
            ref_type=AlertReferenceType.RECRUIT,
            ref_id=str(recruit_id),
            title=title,
            body=MESSAGES[locale].recruit_body.format(purpose=label),
        )
        for locale, label in purpose_labels.items()
    }
    events = [
        NewEvent(rule.user_id, rule.id, contents[rule.locale])
        for rule in lookup.find_rules(texts)
        if rule.user_id not in skipped_user_ids
    ]
    await store_events(session, events=events)
