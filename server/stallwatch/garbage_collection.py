import gc

# With the default of 700, a large crawl or match batch spends up to half its time in collections.
YOUNG_GENERATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Call it once a long-running process has loaded its modules."""
    # Modules and schemas live as long as the process, so no collection needs to scan them.
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
