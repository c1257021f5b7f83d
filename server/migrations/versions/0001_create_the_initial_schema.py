"""Create the initial schema

Revision ID: 0001
"""

import sqlalchemy as sa
from alembic import op

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "media_deletion",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_deletion")),
    )
    op.create_index(op.f("ix_media_deletion_due_at"), "media_deletion", ["due_at"], unique=False)
    op.create_table(
        "profile",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("avatar_path", sa.String(), nullable=True),
        sa.Column("phone_e164", sa.String(), nullable=True),
        sa.Column("phone_hash", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile")),
        sa.UniqueConstraint("email", name=op.f("uq_profile_email")),
        sa.UniqueConstraint("phone_hash", name=op.f("uq_profile_phone_hash")),
    )
    op.create_table(
        "rate_limit_bucket",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("full_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_bucket")),
    )
    op.create_index(
        op.f("ix_rate_limit_bucket_full_at"), "rate_limit_bucket", ["full_at"], unique=False
    )
    op.create_table(
        "rate_limit_hit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hit")),
    )
    op.create_index(
        op.f("ix_rate_limit_hit_expires_at"), "rate_limit_hit", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_rate_limit_hit_key_expires_at"),
        "rate_limit_hit",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_code")),
    )
    op.create_index(
        op.f("ix_sign_in_code_expires_at"), "sign_in_code", ["expires_at"], unique=False
    )
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("socket_id", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("voip_token", sa.String(), nullable=True),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("hide_previews", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("uses_24_hour_clock", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_device_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device")),
        sa.UniqueConstraint("push_token", name=op.f("uq_device_push_token")),
        sa.UniqueConstraint("voip_token", name=op.f("uq_device_voip_token")),
    )
    op.create_index(op.f("ix_device_last_active_at"), "device", ["last_active_at"], unique=False)
    op.create_index(op.f("ix_device_user_id"), "device", ["user_id"], unique=False)
    op.create_table(
        "remote_sign_out",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_remote_sign_out_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_remote_sign_out")),
    )
    op.create_index(
        op.f("ix_remote_sign_out_user_id"), "remote_sign_out", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_remote_sign_out_user_id"), table_name="remote_sign_out")
    op.drop_table("remote_sign_out")
    op.drop_index(op.f("ix_device_user_id"), table_name="device")
    op.drop_index(op.f("ix_device_last_active_at"), table_name="device")
    op.drop_table("device")
    op.drop_index(op.f("ix_sign_in_code_expires_at"), table_name="sign_in_code")
    op.drop_table("sign_in_code")
    op.drop_index(op.f("ix_rate_limit_hit_key_expires_at"), table_name="rate_limit_hit")
    op.drop_index(op.f("ix_rate_limit_hit_expires_at"), table_name="rate_limit_hit")
    op.drop_table("rate_limit_hit")
    op.drop_index(op.f("ix_rate_limit_bucket_full_at"), table_name="rate_limit_bucket")
    op.drop_table("rate_limit_bucket")
    op.drop_table("profile")
    op.drop_index(op.f("ix_media_deletion_due_at"), table_name="media_deletion")
    op.drop_table("media_deletion")
