from asyncio import sleep
from operator import attrgetter
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, FastAPI, HTTPException, Query
from fastapi.responses import HTMLResponse

from dev.fakes.stall_site.controls import SiteState, create_control_router
from dev.fakes.stall_site.fluxcp_pages import render_shop, render_vendor_list
from dev.fakes.stall_site.item_deal_pages import WORLD_ID, render_detail, render_search
from dev.fakes.stall_site.market import Market
from stallwatch.game_server import GameServer


def create_app(*, is_frozen: bool = False, is_empty: bool = False) -> FastAPI:
    state = SiteState(
        {server: Market(server, is_frozen=is_frozen, is_empty=is_empty) for server in GameServer}
    )
    app = FastAPI(title="Stall site fake")
    app.include_router(create_control_router(state))
    app.include_router(_create_page_router(state))
    return app


def _create_page_router(state: SiteState) -> APIRouter:
    async def apply_reply_mode() -> None:
        mode = state.reply_mode
        await sleep(mode.delay_seconds)
        if mode.status:
            headers = {"Retry-After": str(mode.retry_after_seconds)} if mode.status == 429 else None
            raise HTTPException(mode.status, headers=headers)

    router = APIRouter(
        dependencies=[Depends(apply_reply_mode)], default_response_class=HTMLResponse
    )

    @router.get("/")
    async def get_vending_page(
        module: Literal["vending"] = "vending",
        action: Literal["index", "viewshop"] = "index",
        page_number: Annotated[int, Query(alias="p", ge=1)] = 1,
        vendor_id: Annotated[int, Query(alias="id")] = 0,
        id_order: Literal["asc", "desc"] = "asc",
    ) -> str:
        market = state.markets[GameServer.RO]
        if action == "viewshop":
            return render_shop(market.find_stall(vendor_id))
        stalls = sorted(
            market.list_stalls(), key=attrgetter("vendor_id"), reverse=id_order == "desc"
        )
        return render_vendor_list(stalls, page_number)

    @router.get("/itemDeal/itemDealList.asp")
    async def get_search_page(
        world_id: Annotated[int, Query(alias="svrID")],
        keyword: Annotated[str, Query(alias="itemFullName", max_length=50)],
        page_number: Annotated[int, Query(alias="curpage", ge=1)] = 1,
    ) -> str:
        stalls = state.markets[GameServer.ROZ].list_stalls() if world_id == WORLD_ID else []
        return render_search(stalls, keyword, page_number)

    @router.get("/itemDeal/itemDealView.asp")
    async def get_detail_page(ssi: str) -> str:
        match = state.markets[GameServer.ROZ].find_listing(ssi)
        if match is None:
            raise HTTPException(404)
        return render_detail(*match)

    return router
