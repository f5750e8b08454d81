"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_state",
        sa.Column(
            "source",
            sa.Enum("seed", "rathena", name="catalogsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("source", name=op.f("pk_catalog_state")),
    )
    op.create_table(
        "crawl_attempts",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "vendor_list", "shop", "keyword", name="targetkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("server", "kind", "key", name=op.f("pk_crawl_attempts")),
    )
    op.create_table(
        "crawl_hosts",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_request_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_failure", sa.Text(), nullable=True),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_crawl_hosts")),
    )
    op.create_table(
        "crawl_item_names",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("server", "item_id", name=op.f("pk_crawl_item_names")),
    )
    op.create_table(
        "daily_prices",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("listing_id", sa.Text(collation="C"), nullable=False),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("refine", sa.Integer(), nullable=False),
        sa.Column("has_cards", sa.Boolean(), nullable=True),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("server", "date", "listing_id", name=op.f("pk_daily_prices")),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
            "autovacuum_analyze_scale_factor": 0.02,
        },
    )
    op.create_index(
        op.f("ix_daily_prices_server_date_item_id"),
        "daily_prices",
        ["server", "date", "item_id"],
        unique=False,
    )
    op.create_table(
        "deals",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("listing_id", sa.Text(collation="C"), nullable=False),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("discount_percent", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("server", "listing_id", name=op.f("pk_deals")),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
            "autovacuum_analyze_scale_factor": 0.02,
        },
    )
    op.create_index(
        op.f("ix_deals_server_discount_percent_listing_id"),
        "deals",
        ["server", "discount_percent", "listing_id"],
        unique=False,
    )
    op.create_index(op.f("ix_deals_server_item_id"), "deals", ["server", "item_id"], unique=False)
    op.create_table(
        "items",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("subtype", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "weapon",
                "armor",
                "card",
                "costume",
                "usable",
                "other",
                name="itemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column("weight", sa.Numeric(precision=8, scale=1), nullable=False),
        sa.Column("equip_locations", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("card_effect", sa.Text(), nullable=True),
        sa.Column("sprite_url", sa.Text(), nullable=True),
        sa.Column("attack", sa.Integer(), nullable=True),
        sa.Column("defense", sa.Integer(), nullable=True),
        sa.Column("required_level", sa.Integer(), nullable=True),
        sa.Column("is_tradable", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tier", sa.Integer(), nullable=False),
        sa.Column("parent_id", sa.Text(), nullable=True),
        sa.Column("max_job_level", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["jobs.id"],
            name=op.f("fk_jobs_parent_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_table(
        "listings",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("item_name", sa.Text(), nullable=False),
        sa.Column("catalog_name", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "weapon",
                "armor",
                "card",
                "costume",
                "usable",
                "other",
                name="itemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("refine", sa.Integer(), nullable=False),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=True),
        sa.Column("has_details", sa.Boolean(), nullable=False),
        sa.Column("cards", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("enchants", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("maker_name", sa.Text(), nullable=True),
        sa.Column("has_cards", sa.Boolean(), nullable=True),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("stall_title", sa.Text(), nullable=False),
        sa.Column("seller_name", sa.Text(), nullable=True),
        sa.Column("map", sa.Text(), nullable=True),
        sa.Column("x", sa.Integer(), nullable=True),
        sa.Column("y", sa.Integer(), nullable=True),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sold_out", sa.Boolean(), nullable=False),
        sa.Column("final_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("server", "id", name=op.f("pk_listings")),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
            "autovacuum_analyze_scale_factor": 0.02,
        },
    )
    op.create_index(
        op.f("ix_listings_final_seen_at"),
        "listings",
        ["final_seen_at"],
        unique=False,
        postgresql_where=sa.text("sold_out"),
    )
    op.create_index(
        op.f("ix_listings_server_stall_title"),
        "listings",
        ["server", "stall_title"],
        unique=False,
        postgresql_where=sa.text("NOT sold_out"),
    )
    op.create_table(
        "match_tasks",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("listing", "megaphone", name="matchtaskkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "previous_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_tasks")),
    )
    op.create_table(
        "megaphones",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("character_name", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("normalized_text", sa.Text(), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("server", "id", name=op.f("pk_megaphones")),
    )
    op.create_index(
        op.f("ix_megaphones_server_seen_at_id"),
        "megaphones",
        ["server", "seen_at", "id"],
        unique=False,
    )
    op.create_table(
        "monsters",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("alias", sa.Text(), nullable=True),
        sa.Column("normalized_alias", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("hp", sa.Integer(), nullable=False),
        sa.Column("element", sa.Text(), nullable=False),
        sa.Column("element_level", sa.Integer(), nullable=False),
        sa.Column("race", sa.Text(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("is_mvp", sa.Boolean(), nullable=False),
        sa.Column("maps", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_monsters")),
    )
    op.create_table(
        "price_baselines",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("refine", sa.Integer(), nullable=False),
        sa.Column("has_cards", sa.Boolean(), nullable=False),
        sa.Column("live_median", sa.BigInteger(), nullable=True),
        sa.Column("reference_price", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint(
            "server", "item_id", "refine", "has_cards", name=op.f("pk_price_baselines")
        ),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
            "autovacuum_analyze_scale_factor": 0.02,
        },
    )
    op.create_table(
        "price_point_tasks",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_point_tasks")),
    )
    op.create_table(
        "price_points",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("refine", sa.Integer(), nullable=False),
        sa.Column("has_cards", sa.Boolean(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("min", sa.BigInteger(), nullable=False),
        sa.Column("median", sa.BigInteger(), nullable=False),
        sa.Column("max", sa.BigInteger(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "server", "item_id", "refine", "has_cards", "date", name=op.f("pk_price_points")
        ),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
            "autovacuum_analyze_scale_factor": 0.02,
        },
    )
    op.create_index(op.f("ix_price_points_date"), "price_points", ["date"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "retained_bans",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("banned_until", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_retained_bans")),
    )
    op.create_table(
        "search_demands",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("normalized_keyword", sa.Text(), nullable=False),
        sa.Column("keyword", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("requester_hash", sa.Text(), nullable=True),
        sa.Column("crawled_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("server", "normalized_keyword", name=op.f("pk_search_demands")),
    )
    op.create_index(
        op.f("ix_search_demands_requested_at"), "search_demands", ["requested_at"], unique=False
    )
    op.create_table(
        "search_entries",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("listing_id", sa.Text(collation="C"), nullable=False),
        sa.Column("name_id", sa.BigInteger(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("refine", sa.Integer(), nullable=False),
        sa.Column("has_cards", sa.Boolean(), nullable=True),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "weapon",
                "armor",
                "card",
                "costume",
                "usable",
                "other",
                name="itemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("first_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("server", "listing_id", "name_id", name=op.f("pk_search_entries")),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
            "autovacuum_analyze_scale_factor": 0.02,
        },
    )
    op.create_index(
        op.f("ix_search_entries_name_id"),
        "search_entries",
        ["name_id"],
        unique=False,
        postgresql_include=[
            "listing_id",
            "price",
            "first_seen_at",
            "item_id",
            "refine",
            "slots",
            "category",
        ],
    )
    op.create_index(
        "ix_search_entries_newest",
        "search_entries",
        ["server", sa.literal_column("first_seen_at DESC"), "listing_id"],
        unique=False,
        postgresql_where=sa.text("is_primary"),
    )
    op.create_index(
        op.f("ix_search_entries_server_item_id"),
        "search_entries",
        ["server", "item_id"],
        unique=False,
        postgresql_include=["refine", "has_cards", "price", "listing_id"],
        postgresql_where=sa.text("is_primary"),
    )
    op.create_index(
        op.f("ix_search_entries_server_price_listing_id"),
        "search_entries",
        ["server", "price", "listing_id"],
        unique=False,
        postgresql_include=["refine", "slots", "category"],
        postgresql_where=sa.text("is_primary"),
    )
    op.create_table(
        "search_names",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("item", "card", "enchant", name="namerole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_id", sa.Integer(), nullable=True),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("ngrams", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_names")),
        postgresql_with={
            "autovacuum_vacuum_scale_factor": 0.01,
            "autovacuum_vacuum_insert_scale_factor": 0.01,
            "autovacuum_analyze_scale_factor": 0.02,
        },
    )
    op.create_index(
        op.f("ix_search_names_ngrams"),
        "search_names",
        ["ngrams"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_search_names_server_item_id"), "search_names", ["server", "item_id"], unique=False
    )
    op.create_table(
        "sightings",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("listing_id", sa.Text(collation="C"), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fingerprint", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("server", "listing_id", name=op.f("pk_sightings")),
        postgresql_with={"fillfactor": 45},
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("wrong_try_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "skills",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_skills")),
    )
    op.create_table(
        "source_statuses",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failing_since", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("server", name=op.f("pk_source_statuses")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("normalized_nickname", sa.Text(), nullable=False),
        sa.Column("has_chosen_nickname", sa.Boolean(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "ko", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("banned_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notify_on_comment", sa.Boolean(), nullable=False),
        sa.Column("notify_on_join_request", sa.Boolean(), nullable=False),
        sa.Column("notify_on_join_answer", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("normalized_nickname", name=op.f("uq_users_normalized_nickname")),
    )
    op.create_table(
        "alert_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "listing",
                "outfit",
                "party",
                "megaphone",
                name="alerttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("keyword", sa.Text(), nullable=False),
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_id", sa.Integer(), nullable=True),
        sa.Column("max_price", sa.BigInteger(), nullable=True),
        sa.Column("min_refine", sa.SmallInteger(), nullable=True),
        sa.Column("min_discount_percent", sa.SmallInteger(), nullable=True),
        sa.Column("icon", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "weapon",
                "armor",
                "card",
                "costume",
                "usable",
                "other",
                name="itemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("active_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("normalized_keyword", sa.Text(), nullable=False),
        sa.Column("lookup_key", sa.Text(), nullable=False),
        sa.Column("required_refine", sa.SmallInteger(), nullable=False),
        sa.Column("required_slots", sa.SmallInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_rules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_rules")),
        postgresql_with={"fillfactor": 70},
    )
    op.create_index(
        op.f("ix_alert_rules_server_lookup_key"),
        "alert_rules",
        ["server", "lookup_key"],
        unique=False,
        postgresql_where=sa.text("enabled"),
    )
    op.create_index(op.f("ix_alert_rules_user_id"), "alert_rules", ["user_id"], unique=False)
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_not_self")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "crawl_detail_tasks",
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("listing_id", sa.Text(collation="C"), nullable=False),
        sa.Column("map_id", sa.Integer(), nullable=False),
        sa.Column("is_alert_match", sa.Boolean(), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["server", "listing_id"],
            ["listings.server", "listings.id"],
            name=op.f("fk_crawl_detail_tasks_server_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("server", "listing_id", name=op.f("pk_crawl_detail_tasks")),
    )
    op.create_index(
        op.f("ix_crawl_detail_tasks_server"),
        "crawl_detail_tasks",
        ["server"],
        unique=False,
        postgresql_where=sa.text("is_pending"),
    )
    op.create_table(
        "drops",
        sa.Column("monster_id", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Integer(), nullable=False),
        sa.Column("rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("is_mvp_reward", sa.Boolean(), nullable=False),
        sa.CheckConstraint("rate > 0 AND rate <= 100", name=op.f("ck_drops_rate_is_percentage")),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_drops_item_id")),
        sa.ForeignKeyConstraint(["monster_id"], ["monsters.id"], name=op.f("fk_drops_monster_id")),
        sa.PrimaryKeyConstraint("monster_id", "position", name=op.f("pk_drops")),
    )
    op.create_index(op.f("ix_drops_item_id"), "drops", ["item_id"], unique=False)
    op.create_table(
        "job_skills",
        sa.Column("job_id", sa.Text(), nullable=False),
        sa.Column("skill_id", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("tier", sa.Integer(), nullable=False),
        sa.Column("max_level", sa.Integer(), nullable=False),
        sa.Column("is_quest", sa.Boolean(), nullable=False),
        sa.Column("prerequisites", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_skills_job_id")),
        sa.ForeignKeyConstraint(["skill_id"], ["skills.id"], name=op.f("fk_job_skills_skill_id")),
        sa.PrimaryKeyConstraint("job_id", "skill_id", name=op.f("pk_job_skills")),
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "auto_hide",
                "hide",
                "restore",
                "dismiss",
                "ban",
                "lift_ban",
                name="actiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum("post", "comment", "recruit", name="targettype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("banned_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_subject_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_subject_id"), "moderation_actions", ["subject_id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "board",
            sa.Enum("free", "tips", "scam", name="board", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("suspect_name", sa.Text(), nullable=True),
        sa.Column("normalized_suspect_name", sa.Text(), nullable=True),
        sa.Column("suspect_skeleton", sa.Text(), nullable=True),
        sa.Column("search_tokens", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("is_under_review", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(board = 'scam') = (server IS NOT NULL AND suspect_name IS NOT NULL)",
            name=op.f("ck_posts_suspect_on_scam_board"),
        ),
        sa.CheckConstraint(
            "is_hidden OR NOT is_under_review", name=op.f("ck_posts_hidden_under_review")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_posts_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_posts_board_created_at_id"), "posts", ["board", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_posts_created_at_id"), "posts", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_posts_search_tokens"),
        "posts",
        ["search_tokens"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_posts_suspect_skeleton"),
        "posts",
        ["suspect_skeleton"],
        unique=False,
        postgresql_where=sa.text("suspect_skeleton IS NOT NULL"),
    )
    op.create_table(
        "recruits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("party", "guild", name="recruitkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "purpose",
            sa.Enum(
                "leveling",
                "farming",
                "boss",
                "quest",
                "siege",
                "social",
                name="recruitpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("min_level", sa.Integer(), nullable=False),
        sa.Column("max_level", sa.Integer(), nullable=False),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column("filled", sa.Integer(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "filled BETWEEN 0 AND slots", name=op.f("ck_recruits_filled_within_slots")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_recruits_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recruits")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_recruits_author_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_recruits_created_at_id"), "recruits", ["created_at", "id"], unique=False
    )
    op.create_table(
        "saves",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("skill_build", "outfit", name="savekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saves_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "id", name=op.f("pk_saves")),
    )
    op.create_table(
        "alert_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "listing",
                "outfit",
                "party",
                "megaphone",
                "comment",
                "join_request",
                "join_answer",
                name="alerteventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "server",
            sa.Enum("RO", "RoZ", name="gameserver", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "ref_type",
            sa.Enum(
                "listing",
                "post",
                "recruit",
                "megaphone",
                name="alertreferencetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "weapon",
                "armor",
                "card",
                "costume",
                "usable",
                "other",
                name="itemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_alert_events_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rule_id"],
            ["alert_rules.id"],
            name=op.f("fk_alert_events_rule_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_events")),
        sa.UniqueConstraint(
            "rule_id",
            "server",
            "ref_type",
            "ref_id",
            name=op.f("uq_alert_events_rule_id_server_ref_type_ref_id"),
        ),
    )
    op.create_index(
        op.f("ix_alert_events_actor_id"),
        "alert_events",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        "ix_alert_events_unread",
        "alert_events",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_alert_events_user_id_created_at_id"),
        "alert_events",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint(
            "author_id",
            "post_id",
            "idempotency_key",
            name=op.f("uq_comments_author_id_post_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_token_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_token_id"],
            ["auth_tokens.id"],
            name=op.f("fk_devices_auth_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("push_token", name=op.f("uq_devices_push_token")),
    )
    op.create_index(op.f("ix_devices_auth_token_id"), "devices", ["auth_token_id"], unique=False)
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "join_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recruit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("character_name", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="joinrequeststate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recruit_id"],
            ["recruits.id"],
            name=op.f("fk_join_requests_recruit_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_join_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_join_requests")),
        sa.UniqueConstraint(
            "recruit_id", "user_id", name=op.f("uq_join_requests_recruit_id_user_id")
        ),
    )
    op.create_index(op.f("ix_join_requests_user_id"), "join_requests", ["user_id"], unique=False)
    op.create_table(
        "post_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_post_images_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_images_post_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_images")),
    )
    op.create_index(op.f("ix_post_images_owner_id"), "post_images", ["owner_id"], unique=False)
    op.create_index(op.f("ix_post_images_post_id"), "post_images", ["post_id"], unique=False)
    op.create_table(
        "push_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("latest_event_id", sa.Uuid(), nullable=False),
        sa.Column("pending_count", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_push_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_push_outbox_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rule_id"], ["alert_rules.id"], name=op.f("fk_push_outbox_rule_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_outbox")),
        sa.UniqueConstraint("rule_id", "device_id", name=op.f("uq_push_outbox_rule_id_device_id")),
    )
    op.create_index(op.f("ix_push_outbox_device_id"), "push_outbox", ["device_id"], unique=False)
    op.create_index(
        op.f("ix_push_outbox_next_push_at"),
        "push_outbox",
        ["next_push_at"],
        unique=False,
        postgresql_where=sa.text("pending_count > 0"),
    )
    op.create_table(
        "report_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("post", "comment", "recruit", name="targettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "post_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN target_type = 'post' THEN target_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "comment_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN target_type = 'comment' THEN target_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "recruit_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN target_type = 'recruit' THEN target_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum("open", "resolved", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_report_cases_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_report_cases_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recruit_id"],
            ["recruits.id"],
            name=op.f("fk_report_cases_recruit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_report_cases")),
    )
    op.create_index(
        op.f("ix_report_cases_comment_id"), "report_cases", ["comment_id"], unique=False
    )
    op.create_index(op.f("ix_report_cases_post_id"), "report_cases", ["post_id"], unique=False)
    op.create_index(
        op.f("ix_report_cases_recruit_id"), "report_cases", ["recruit_id"], unique=False
    )
    op.create_index(
        op.f("ix_report_cases_status_created_at_id"),
        "report_cases",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_report_cases_target_id"),
        "report_cases",
        ["target_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "scam",
                "inappropriate",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"], ["report_cases.id"], name=op.f("fk_reports_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("case_id", "reporter_id", name=op.f("uq_reports_case_id_reporter_id")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
