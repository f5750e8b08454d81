"""The HTTP and WebSocket application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from stallwatch import health
from stallwatch.account_deletion import routes as account_deletion_routes
from stallwatch.accounts import routes as account_routes
from stallwatch.alerts import routes as alert_routes
from stallwatch.body_limits import BodyLimitMiddleware
from stallwatch.catalog import routes as catalog_routes
from stallwatch.community import routes as community_routes
from stallwatch.error_handlers import ErrorResponse, add_error_handlers
from stallwatch.garbage_collection import tune_garbage_collector
from stallwatch.log_config import configure_logging
from stallwatch.market import routes as market_routes
from stallwatch.moderation import routes as moderation_routes
from stallwatch.planner import routes as planner_routes
from stallwatch.realtime import routes as realtime_routes
from stallwatch.recruitment import routes as recruitment_routes
from stallwatch.settings import Settings
from stallwatch.supervised_database import SupervisedDatabase

POOL_SIZE = 10
# The app stops waiting for a response after the same time.
STATEMENT_TIMEOUT_SECONDS = 10

ROUTERS = [
    health.router,
    market_routes.router,
    catalog_routes.router,
    account_routes.router,
    account_deletion_routes.router,
    alert_routes.router,
    planner_routes.router,
    community_routes.router,
    recruitment_routes.router,
    moderation_routes.router,
    realtime_routes.router,
]


@asynccontextmanager
async def _connect_database(app: FastAPI) -> AsyncIterator[None]:
    database = app.state.database = SupervisedDatabase(
        app.state.settings.database_url,
        pool_size=POOL_SIZE,
        statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS,
    )
    app.state.session_factory = database.session_factory
    try:
        yield
    finally:
        await database.close()


def create_unconfigured_app() -> FastAPI:
    """Create the routes alone, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Stallwatch",
        version=version("stallwatch"),
        lifespan=_connect_database,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.add_middleware(BodyLimitMiddleware, settings=settings)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app


def create_app_from_environment() -> FastAPI:
    """Uvicorn's factory, called once in each API process."""
    configure_logging()
    app = create_app(Settings())
    tune_garbage_collector()
    return app
