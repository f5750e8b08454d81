from stallwatch.game_server import GameServer
from stallwatch.jobs import Job, JobContext
from stallwatch.market.baselines import refresh_all_baselines
from stallwatch.market.expiry import delete_old_listings, expire_unseen_listings
from stallwatch.market.market_day import get_market_date
from stallwatch.market.megaphones import delete_old_megaphones
from stallwatch.market.price_points import (
    delete_old_price_points,
    finalize_past_days,
    update_queued_price_points,
)
from stallwatch.market.search_demand import delete_lapsed_demands
from stallwatch.market.search_index import delete_unused_names


async def expire_listings(context: JobContext) -> None:
    today = get_market_date(context.settings.market_time_zone)
    for server in GameServer:
        async with context.session_factory.begin() as session:
            await expire_unseen_listings(session, server=server, today=today)


async def update_price_points(context: JobContext) -> None:
    time_zone = context.settings.market_time_zone
    today = get_market_date(time_zone)
    for server in GameServer:
        async with context.session_factory.begin() as session:
            if await finalize_past_days(session, server=server, time_zone=time_zone):
                await refresh_all_baselines(session, server=server, today=today)
    async with context.session_factory.begin() as session:
        await update_queued_price_points(session, today=today)


async def clean_up_market(context: JobContext) -> None:
    today = get_market_date(context.settings.market_time_zone)
    for server in GameServer:
        async with context.session_factory.begin() as session:
            await delete_old_listings(session, server=server)
            await delete_unused_names(session, server=server)
    async with context.session_factory.begin() as session:
        await delete_old_price_points(session, today=today)
        await delete_old_megaphones(session)
        await delete_lapsed_demands(session)


JOBS = [
    Job("expire_listings", expire_listings, interval_seconds=15),
    Job("update_price_points", update_price_points, interval_seconds=15),
    Job("clean_up_market", clean_up_market, interval_seconds=3600),
]
