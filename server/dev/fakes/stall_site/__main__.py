from typing import Annotated

import typer
import uvicorn

from dev.fakes.stall_site.app import create_app


def serve_stall_site(
    port: Annotated[int, typer.Option(min=1, max=65535)],
    frozen: Annotated[bool, typer.Option(help="Open and close no stalls over time.")] = False,
    empty: Annotated[bool, typer.Option(help="Start without stalls; implies --frozen.")] = False,
) -> None:
    """Serve the stall site fake on loopback."""
    app = create_app(is_frozen=frozen, is_empty=empty)
    uvicorn.run(app, host="127.0.0.1", port=port, log_level="warning", timeout_graceful_shutdown=1)


if __name__ == "__main__":
    typer.run(serve_stall_site)
