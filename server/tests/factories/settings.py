from stallwatch.settings import Settings


def build_settings(database_url, **overrides):
    """Return settings that name no outside service, whatever the shell's variables are."""
    defaults = {
        name: field.get_default(call_default_factory=True)
        for name, field in Settings.model_fields.items()
    }
    values = {
        "database_url": database_url,
        "secret_key": "test-secret-key-of-32-characters",
        "ingest_token": "test-ingest-token",
    }
    return Settings(**defaults | values | overrides)
