from pathlib import Path

CHALLENGE_PAGE = "<html><title>One moment</title><body><p>Checking your browser</p></body></html>"


def read_page(name):
    return (Path(__file__).parent / "pages" / f"{name}.html").read_text(encoding="utf-8")
