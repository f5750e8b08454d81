from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, UploadFile
from fastapi.responses import FileResponse

from stallwatch.accounts.dependencies import DetachedUnbannedMember, Member, UnbannedMember
from stallwatch.community import comments, images, name_check, post_queries, posts
from stallwatch.community.image_encoding import ImageSize
from stallwatch.community.schemas import (
    CommentCreate,
    CommentResponse,
    ImageResponse,
    NameCheckParameters,
    NameCheckResponse,
    PostContent,
    PostCreate,
    PostListParameters,
    PostResponse,
)
from stallwatch.dependencies import AppSessionFactory, AppSettings, DatabaseSession
from stallwatch.pagination import PageParameters
from stallwatch.schemas import Page

router = APIRouter(tags=["community"])

PostId = Annotated[UUID, Path(alias="postId")]


@router.get("/posts")
async def list_posts(
    parameters: Annotated[PostListParameters, Query()], user: Member, session: DatabaseSession
) -> Page[PostResponse]:
    return await post_queries.list_posts(session, viewer=user, parameters=parameters)


@router.post("/posts", status_code=201)
async def create_post(
    request: PostCreate, user: UnbannedMember, session: DatabaseSession, settings: AppSettings
) -> PostResponse:
    return await posts.create_post(
        session, author=user, request=request, upload_directory=settings.upload_directory
    )


@router.get("/posts/{postId}")
async def get_post(post_id: PostId, user: Member, session: DatabaseSession) -> PostResponse:
    return await post_queries.get_post(session, post_id=post_id, viewer=user)


@router.put("/posts/{postId}")
async def update_post(
    post_id: PostId,
    content: PostContent,
    user: UnbannedMember,
    session: DatabaseSession,
    settings: AppSettings,
) -> PostResponse:
    return await posts.update_post(
        session,
        post_id=post_id,
        author=user,
        content=content,
        upload_directory=settings.upload_directory,
    )


@router.delete("/posts/{postId}", status_code=204)
async def delete_post(
    post_id: PostId, user: UnbannedMember, session: DatabaseSession, settings: AppSettings
) -> None:
    await posts.delete_post(
        session, post_id=post_id, author=user, upload_directory=settings.upload_directory
    )


@router.get("/posts/{postId}/comments")
async def list_comments(
    post_id: PostId,
    page: Annotated[PageParameters, Query()],
    user: Member,
    session: DatabaseSession,
) -> Page[CommentResponse]:
    """Newest first."""
    return await comments.list_comments(session, post_id=post_id, viewer=user, page=page)


@router.post("/posts/{postId}/comments", status_code=201)
async def create_comment(
    post_id: PostId, request: CommentCreate, user: UnbannedMember, session: DatabaseSession
) -> CommentResponse:
    comment = await comments.create_comment(session, post_id=post_id, author=user, request=request)
    return CommentResponse.model_validate(comment)


@router.delete("/posts/{postId}/comments/{commentId}", status_code=204)
async def delete_comment(
    post_id: PostId,
    comment_id: Annotated[UUID, Path(alias="commentId")],
    user: UnbannedMember,
    session: DatabaseSession,
) -> None:
    await comments.delete_comment(session, post_id=post_id, comment_id=comment_id, author=user)


@router.post("/images", status_code=201)
async def upload_image(
    file: UploadFile,
    user: DetachedUnbannedMember,
    session_factory: AppSessionFactory,
    settings: AppSettings,
) -> ImageResponse:
    """JPEG, PNG or WebP, up to 10 MB and 50 megapixels."""
    image = await images.process_upload(
        session_factory,
        owner_id=user.id,
        source=file.file,
        byte_count=file.size or 0,
        upload_directory=settings.upload_directory,
    )
    return ImageResponse.model_validate(image)


@router.get(
    "/images/{imageId}",
    response_class=FileResponse,
    responses={200: {"content": {"image/webp": {}}}},
)
async def get_image(
    image_id: Annotated[UUID, Path(alias="imageId")],
    user: Member,
    session: DatabaseSession,
    settings: AppSettings,
    size: ImageSize = ImageSize.FULL,
) -> FileResponse:
    path = await images.get_readable_image_path(
        session,
        image_id=image_id,
        size=size,
        viewer=user,
        upload_directory=settings.upload_directory,
    )
    headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
    return FileResponse(path, media_type="image/webp", headers=headers)


@router.get("/name-checks")
async def check_name(
    parameters: Annotated[NameCheckParameters, Query()], user: Member, session: DatabaseSession
) -> NameCheckResponse:
    """Find the scam reports that name a character, and those that name a look-alike."""
    return await name_check.check_name(
        session, name=parameters.name, server=parameters.server, viewer=user
    )
