"""Turns the market's match queue into events."""

import asyncio
from collections.abc import Iterator, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import Locale
from stallwatch.alerts.event_writer import EventContent, NewEvent, store_events
from stallwatch.alerts.messages import format_listing_body, format_listing_title
from stallwatch.alerts.models import AlertEventKind, AlertReferenceType, AlertType
from stallwatch.alerts.rule_lookup import CandidateRule, RuleLookup, load_rule_lookup
from stallwatch.alerts.rule_terms import ITEM_RULE_TYPES
from stallwatch.game_server import GameServer
from stallwatch.market.match_queue import ListingCandidate, claim_match_batch
from stallwatch.market.models import Megaphone

# Large, because each batch reads and updates the rules of popular items again.
BATCH_SIZE = 5000


async def match_next_batch(session: AsyncSession) -> int:
    """Replace the oldest match tasks with their events, and return the number of tasks."""
    batch = await claim_match_batch(session, limit=BATCH_SIZE)
    events: list[NewEvent] = []
    for server in GameServer:
        if candidates := [row for row in batch.listings if row.listing.server is server]:
            events += await _match_listings(session, server, candidates)
        if lines := [line for line in batch.megaphones if line.server is server]:
            events += await _match_megaphones(session, server, lines)
    await store_events(session, events=events)
    return batch.task_count


async def _match_listings(
    session: AsyncSession, server: GameServer, candidates: Sequence[ListingCandidate]
) -> list[NewEvent]:
    lookup = await load_rule_lookup(
        session,
        server=server,
        rule_types=ITEM_RULE_TYPES,
        normalized_texts=(name for candidate in candidates for name in candidate.normalized_names),
        item_ids=(candidate.listing.item_id for candidate in candidates),
    )
    events = (event for row in candidates for event in _build_listing_events(lookup, row))
    # A large batch takes seconds, which would time out the relay requests on this event loop.
    return await asyncio.to_thread(list, events)


def _find_matching_rules(lookup: RuleLookup, candidate: ListingCandidate) -> list[CandidateRule]:
    listing, discount = candidate.listing, candidate.discount_percent or 0
    price, refine, slots = listing.price, listing.refine, listing.slots
    return [
        rule
        for rule in lookup.find_rules(candidate.normalized_names, listing.item_id)
        if (rule.max_price is None or price <= rule.max_price)
        and refine >= rule.required_refine
        and (rule.required_slots is None or slots == rule.required_slots)
        and (rule.min_discount_percent is None or discount >= rule.min_discount_percent)
        and (rule.type is not AlertType.OUTFIT or candidate.is_costume)
    ]


def _find_firing_rules(lookup: RuleLookup, candidate: ListingCandidate) -> list[CandidateRule]:
    """A listing that is older than a rule fires it only by changing into a match."""
    previous = candidate.previous
    previous_rules = set(_find_matching_rules(lookup, previous) if previous else ())
    first_seen_at = candidate.listing.first_seen_at
    return [
        rule
        for rule in _find_matching_rules(lookup, candidate)
        if rule.active_since <= first_seen_at or (previous and rule not in previous_rules)
    ]


def _build_listing_events(lookup: RuleLookup, candidate: ListingCandidate) -> Iterator[NewEvent]:
    contents: dict[tuple[AlertType, Locale], EventContent] = {}
    for rule in _find_firing_rules(lookup, candidate):
        key = rule.type, rule.locale
        if key not in contents:
            contents[key] = _describe_listing(candidate, *key)
        yield NewEvent(rule.user_id, rule.id, contents[key])


def _describe_listing(
    candidate: ListingCandidate, rule_type: AlertType, locale: Locale
) -> EventContent:
    listing = candidate.listing
    return EventContent(
        kind=AlertEventKind(rule_type),
        server=listing.server,
        ref_type=AlertReferenceType.LISTING,
        ref_id=listing.id,
        icon=listing.icon,
        category=listing.category,
        title=format_listing_title(listing),
        body=format_listing_body(candidate, locale),
    )


def _describe_megaphone(line: Megaphone) -> EventContent:
    return EventContent(
        kind=AlertEventKind.MEGAPHONE,
        server=line.server,
        ref_type=AlertReferenceType.MEGAPHONE,
        ref_id=line.id,
        title=line.character_name,
        body=line.text,
    )


async def _match_megaphones(
    session: AsyncSession, server: GameServer, lines: Sequence[Megaphone]
) -> list[NewEvent]:
    lookup = await load_rule_lookup(
        session,
        server=server,
        rule_types=[AlertType.MEGAPHONE],
        normalized_texts=(line.normalized_text for line in lines),
    )
    return [
        NewEvent(rule.user_id, rule.id, _describe_megaphone(line))
        for line in lines
        for rule in lookup.find_rules([line.normalized_text])
        if rule.active_since <= line.seen_at
    ]
