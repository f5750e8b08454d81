"""Drains the outbox into the relay. No transaction is open during an HTTP request."""

import asyncio
from collections.abc import Sequence

import httpx
import structlog

from stallwatch.alerts import outbox
from stallwatch.alerts.relay import (
    MAX_PUSHES_PER_REQUEST,
    Push,
    PushResult,
    RelayError,
    create_relay_client,
    send_pushes,
)
from stallwatch.jobs import JobContext

CONCURRENT_REQUEST_COUNT = 5

logger = structlog.get_logger()


async def send_due_pushes(context: JobContext) -> None:
    if context.settings.push_relay_url is None:
        async with context.session_factory.begin() as session:
            await outbox.discard_pending_pushes(session)
        return

    claims = await _claim_pushes(context)
    if claims is None:
        return
    async with create_relay_client(context.settings) as client:
        while claims is not None:
            results = await _send_concurrently(client, context, [claim.push for claim in claims])
            async with context.session_factory.begin() as session:
                await outbox.record_push_results(session, claims=claims, results=results)
            # A separate transaction: the matcher locks devices before outbox entries.
            async with context.session_factory.begin() as session:
                await outbox.delete_unregistered_devices(session, claims=claims, results=results)
            if set(results.values()) == {PushResult.FAILED}:
                return  # The relay is down or overloaded. The next run tries other entries.
            claims = await _claim_pushes(context)


async def _claim_pushes(context: JobContext) -> list[outbox.ClaimedPush] | None:
    async with context.session_factory.begin() as session:
        limit = CONCURRENT_REQUEST_COUNT * MAX_PUSHES_PER_REQUEST
        return await outbox.claim_due_pushes(session, limit=limit)


async def _send_concurrently(
    client: httpx.AsyncClient, context: JobContext, pushes: Sequence[Push]
) -> dict[int, PushResult]:
    results = dict.fromkeys((push.id for push in pushes), PushResult.FAILED)

    async def send_request(request_pushes: Sequence[Push]) -> None:
        try:
            topic = context.settings.push_ios_topic
            results.update(await send_pushes(client, pushes=request_pushes, ios_topic=topic))
        except RelayError as error:
            logger.warning("push_relay_failed", reason=str(error))

    starts = range(0, len(pushes), MAX_PUSHES_PER_REQUEST)
    await asyncio.gather(
        *(send_request(pushes[start : start + MAX_PUSHES_PER_REQUEST]) for start in starts)
    )
    if failure_count := sum(result is PushResult.FAILED for result in results.values()):
        logger.warning("pushes_failed", failure_count=failure_count, push_count=len(pushes))
    return results
