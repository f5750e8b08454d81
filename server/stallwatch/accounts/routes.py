from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request

from stallwatch.accounts import blocks, devices, sign_in, tokens, users
from stallwatch.accounts.authors import Author
from stallwatch.accounts.dependencies import CurrentToken, Member
from stallwatch.accounts.schemas import (
    Account,
    AccountUpdate,
    BlockCreation,
    DeviceRegistration,
    RegisteredDevice,
    SignInCodeRequest,
    SignInRequest,
    SignInResult,
)
from stallwatch.dependencies import AppSessionFactory, AppSettings, DatabaseSession
from stallwatch.pagination import PageParameters
from stallwatch.schemas import Page

router = APIRouter(tags=["accounts"])


@router.post("/auth/codes", status_code=204)
async def request_sign_in_code(
    body: SignInCodeRequest,
    request: Request,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> None:
    """Mail a six-digit code. The answer is the same whether or not the account exists."""
    await sign_in.send_sign_in_code(
        session_factory,
        email=body.email,
        locale=body.locale,
        client_address=request.client.host if request.client else "",
        settings=settings,
    )


@router.post("/auth/tokens")
async def create_token(
    body: SignInRequest, session_factory: AppSessionFactory, settings: AppSettings
) -> SignInResult:
    """Exchange a code for a session token. The first sign-in creates the account."""
    return await sign_in.sign_in_with_code(
        session_factory, email=body.email, code=body.code, locale=body.locale, settings=settings
    )


@router.delete("/auth/tokens/current", status_code=204)
async def delete_current_token(auth_token: CurrentToken, session: DatabaseSession) -> None:
    await tokens.revoke_token(session, auth_token=auth_token)


@router.get("/me")
async def get_account(user: Member) -> Account:
    return Account.from_user(user)


@router.patch("/me")
async def update_account(body: AccountUpdate, user: Member, session: DatabaseSession) -> Account:
    return Account.from_user(await users.update_user(session, user=user, changes=body))


@router.post("/devices")
async def register_device(
    body: DeviceRegistration, auth_token: CurrentToken, session: DatabaseSession
) -> RegisteredDevice:
    device = await devices.save_device(session, auth_token=auth_token, registration=body)
    return RegisteredDevice.model_validate(device)


@router.get("/blocks")
async def list_blocks(
    page: Annotated[PageParameters, Query()], user: Member, session: DatabaseSession
) -> Page[Author]:
    return await blocks.list_blocked_users(session, blocker=user, page=page)


@router.post("/blocks", status_code=201)
async def create_block(body: BlockCreation, user: Member, session: DatabaseSession) -> Author:
    return await blocks.block_user(session, blocker=user, blocked_id=body.user_id)


@router.delete("/blocks/{id}", status_code=204)
async def delete_block(
    blocked_id: Annotated[UUID, Path(alias="id")], user: Member, session: DatabaseSession
) -> None:
    """Unblock the user with this id."""
    await blocks.unblock_user(session, blocker=user, blocked_id=blocked_id)
