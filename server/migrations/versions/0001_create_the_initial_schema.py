"""Create the initial schema

Revision ID: 0001
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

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
        "block",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["profile.id"], name=op.f("fk_block_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["profile.id"], name=op.f("fk_block_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_blocked_id"), "block", ["blocked_id"], unique=False)
    op.create_table(
        "bulk_batch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["profile.id"], name=op.f("fk_bulk_batch_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bulk_batch")),
        sa.UniqueConstraint(
            "sender_id", "client_id", name=op.f("uq_bulk_batch_sender_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_bulk_batch_sender_id_created_at"),
        "bulk_batch",
        ["sender_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "conversation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("direct", "group", name="conversationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("avatar_path", sa.String(), nullable=True),
        sa.Column("direct_key", sa.String(), nullable=True),
        sa.Column("read_only", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["profile.id"],
            name=op.f("fk_conversation_created_by"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation")),
        sa.UniqueConstraint("direct_key", name=op.f("uq_conversation_direct_key")),
    )
    op.create_index(
        op.f("ix_conversation_created_by"), "conversation", ["created_by"], unique=False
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
        "heartbeat",
        sa.Column("socket_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_heartbeat_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_heartbeat")),
    )
    op.create_index(op.f("ix_heartbeat_user_id"), "heartbeat", ["user_id"], unique=False)
    op.create_table(
        "presence",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_presence_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_presence")),
    )
    op.create_table(
        "reminder",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("source_conversation_id", sa.Uuid(), nullable=True),
        sa.Column("source_sequence", sa.Integer(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fired", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_reminder_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder")),
    )
    op.create_index(
        "ix_reminder_owner_id_remind_at", "reminder", ["owner_id", "remind_at"], unique=False
    )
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
    op.create_table(
        "todo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("source_conversation_id", sa.Uuid(), nullable=True),
        sa.Column("source_sequence", sa.Integer(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_todo_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_todo")),
    )
    op.create_index("ix_todo_owner_id_done_at", "todo", ["owner_id", "done_at"], unique=False)
    op.create_index("ix_todo_owner_id_due_date", "todo", ["owner_id", "due_date"], unique=False)
    op.create_table(
        "bulk_recipient",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["batch_id"],
            ["bulk_batch.id"],
            name=op.f("fk_bulk_recipient_batch_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversation.id"],
            name=op.f("fk_bulk_recipient_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_bulk_recipient_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("batch_id", "user_id", name=op.f("pk_bulk_recipient")),
    )
    op.create_index(
        op.f("ix_bulk_recipient_conversation_id"),
        "bulk_recipient",
        ["conversation_id"],
        unique=False,
    )
    op.create_index(op.f("ix_bulk_recipient_user_id"), "bulk_recipient", ["user_id"], unique=False)
    op.create_table(
        "call",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("started_by", sa.Uuid(), nullable=True),
        sa.Column(
            "media",
            sa.Enum("audio", "video", name="callmedia", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "active",
                "ended",
                "missed",
                "declined",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("room_name", sa.String(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ring_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ping_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversation.id"],
            name=op.f("fk_call_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["started_by"], ["profile.id"], name=op.f("fk_call_started_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call")),
    )
    op.create_index(
        "ix_call_conversation_id_answered_at",
        "call",
        ["conversation_id", "answered_at"],
        unique=False,
    )
    op.create_index(
        "ix_call_live_conversation_id",
        "call",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_call_live_room_name",
        "call",
        ["room_name"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_call_started_by"), "call", ["started_by"], unique=False)
    op.create_table(
        "meeting",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("remind_minutes", sa.Integer(), nullable=True),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_meeting_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversation.id"],
            name=op.f("fk_meeting_conversation_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_meeting_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meeting")),
    )
    op.create_index(
        op.f("ix_meeting_conversation_id"), "meeting", ["conversation_id"], unique=False
    )
    op.create_index(
        "ix_meeting_owner_id_ends_at", "meeting", ["owner_id", "ends_at", "starts_at"], unique=False
    )
    op.create_table(
        "membership",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "member", name="memberrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("joined_sequence", sa.Integer(), nullable=False),
        sa.Column("last_delivered_sequence", sa.Integer(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("muted", sa.Boolean(), nullable=False),
        sa.Column("pinned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversation.id"],
            name=op.f("fk_membership_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_membership_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_membership")),
    )
    op.create_index(op.f("ix_membership_user_id"), "membership", ["user_id"], unique=False)
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "photo",
                "system",
                "meeting",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("forwarded", sa.Boolean(), nullable=False),
        sa.Column("reply_to_id", sa.Uuid(), nullable=True),
        sa.Column("photo_path", sa.String(), nullable=True),
        sa.Column("photo_width", sa.Integer(), nullable=True),
        sa.Column("photo_height", sa.Integer(), nullable=True),
        sa.Column(
            "system_event",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("meeting_id", sa.Uuid(), nullable=True),
        sa.Column("bulk_batch_id", sa.Uuid(), nullable=True),
        sa.Column("withheld", sa.Boolean(), nullable=False),
        sa.Column("withheld_body", sa.String(), nullable=True),
        sa.Column("withheld_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receipts_excluded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversation.id"],
            name=op.f("fk_message_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["profile.id"], name=op.f("fk_message_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint("conversation_id", "revision", name="uq_message_revision"),
        sa.UniqueConstraint("conversation_id", "sequence", name="uq_message_sequence"),
        sa.UniqueConstraint(
            "sender_id", "conversation_id", "client_id", name="uq_message_client_id"
        ),
    )
    op.create_index(
        "ix_message_bulk_batch_id",
        "message",
        ["bulk_batch_id"],
        unique=False,
        postgresql_where=sa.text("bulk_batch_id IS NOT NULL"),
    )
    op.create_index(
        "ix_message_meeting_id",
        "message",
        ["meeting_id"],
        unique=False,
        postgresql_where=sa.text("meeting_id IS NOT NULL"),
    )
    op.create_index(
        "ix_message_photo_path",
        "message",
        ["photo_path"],
        unique=False,
        postgresql_where=sa.text("photo_path IS NOT NULL"),
    )
    op.create_index(
        "ix_message_reply_to_id",
        "message",
        ["reply_to_id"],
        unique=False,
        postgresql_where=sa.text("reply_to_id IS NOT NULL"),
    )
    op.create_index(
        "ix_message_search_vector",
        "message",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_message_searchable",
        "message",
        ["conversation_id", "id"],
        unique=False,
        postgresql_where=sa.text("search_vector IS NOT NULL"),
    )
    op.create_table(
        "call_participant",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "joined",
                "left",
                "declined",
                "missed",
                "busy",
                "hidden",
                name="participantstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("joined_revision", sa.Integer(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column("unanswered_ping_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["call.id"], name=op.f("fk_call_participant_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["device.id"],
            name=op.f("fk_call_participant_device_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profile.id"],
            name=op.f("fk_call_participant_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_participant")),
    )
    op.create_index(
        "ix_call_participant_call_id_user_id",
        "call_participant",
        ["call_id", "user_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_call_participant_device_id"), "call_participant", ["device_id"], unique=False
    )
    op.create_index(
        "ix_call_participant_user_id_state", "call_participant", ["user_id", "state"], unique=False
    )
    op.create_table(
        "follow_up",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("bulk_batch_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(message_id IS NULL) <> (bulk_batch_id IS NULL)", name=op.f("ck_follow_up_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["message.id"], name=op.f("fk_follow_up_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profile.id"], name=op.f("fk_follow_up_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_up")),
    )
    op.create_index(
        "ix_follow_up_due_at",
        "follow_up",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("processed_at IS NULL"),
    )
    op.create_index(op.f("ix_follow_up_message_id"), "follow_up", ["message_id"], unique=False)
    op.create_index(
        "ix_follow_up_owner_id_due_at", "follow_up", ["owner_id", "due_at"], unique=False
    )
    op.create_table(
        "invitation",
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("card_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id", "owner_id"],
            ["membership.conversation_id", "membership.user_id"],
            name=op.f("fk_invitation_conversation_id_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meeting.id"],
            name=op.f("fk_invitation_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("meeting_id", name=op.f("pk_invitation")),
    )
    op.create_index(
        "ix_invitation_owner_id", "invitation", ["owner_id", "conversation_id"], unique=False
    )
    op.create_table(
        "reaction",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withheld", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["message.id"], name=op.f("fk_reaction_message_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profile.id"], name=op.f("fk_reaction_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("message_id", "user_id", name=op.f("pk_reaction")),
    )
    op.create_index(op.f("ix_reaction_user_id"), "reaction", ["user_id"], unique=False)
    op.create_table(
        "receipt",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id", "user_id"],
            ["membership.conversation_id", "membership.user_id"],
            name=op.f("fk_receipt_conversation_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", "sequence", name=op.f("pk_receipt")),
    )
    op.create_table(
        "meeting_response",
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("going", "declined", name="responsestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("remind_minutes", sa.Integer(), nullable=True),
        sa.Column("alert_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id", "user_id"],
            ["membership.conversation_id", "membership.user_id"],
            name=op.f("fk_meeting_response_conversation_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["invitation.meeting_id"],
            name=op.f("fk_meeting_response_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("meeting_id", "user_id", name=op.f("pk_meeting_response")),
    )
    op.create_index(
        "ix_meeting_response_alert_at",
        "meeting_response",
        ["alert_at"],
        unique=False,
        postgresql_where=sa.text("alert_at IS NOT NULL"),
    )
    op.create_index(
        "ix_meeting_response_user_id",
        "meeting_response",
        ["user_id", "conversation_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_meeting_response_user_id", table_name="meeting_response")
    op.drop_index(
        "ix_meeting_response_alert_at",
        table_name="meeting_response",
        postgresql_where=sa.text("alert_at IS NOT NULL"),
    )
    op.drop_table("meeting_response")
    op.drop_table("receipt")
    op.drop_index(op.f("ix_reaction_user_id"), table_name="reaction")
    op.drop_table("reaction")
    op.drop_index("ix_invitation_owner_id", table_name="invitation")
    op.drop_table("invitation")
    op.drop_index("ix_follow_up_owner_id_due_at", table_name="follow_up")
    op.drop_index(op.f("ix_follow_up_message_id"), table_name="follow_up")
    op.drop_index(
        "ix_follow_up_due_at",
        table_name="follow_up",
        postgresql_where=sa.text("processed_at IS NULL"),
    )
    op.drop_table("follow_up")
    op.drop_index("ix_call_participant_user_id_state", table_name="call_participant")
    op.drop_index(op.f("ix_call_participant_device_id"), table_name="call_participant")
    op.drop_index("ix_call_participant_call_id_user_id", table_name="call_participant")
    op.drop_table("call_participant")
    op.drop_index(
        "ix_message_searchable",
        table_name="message",
        postgresql_where=sa.text("search_vector IS NOT NULL"),
    )
    op.drop_index(
        "ix_message_search_vector",
        table_name="message",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_message_reply_to_id",
        table_name="message",
        postgresql_where=sa.text("reply_to_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_message_photo_path",
        table_name="message",
        postgresql_where=sa.text("photo_path IS NOT NULL"),
    )
    op.drop_index(
        "ix_message_meeting_id",
        table_name="message",
        postgresql_where=sa.text("meeting_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_message_bulk_batch_id",
        table_name="message",
        postgresql_where=sa.text("bulk_batch_id IS NOT NULL"),
    )
    op.drop_table("message")
    op.drop_index(op.f("ix_membership_user_id"), table_name="membership")
    op.drop_table("membership")
    op.drop_index("ix_meeting_owner_id_ends_at", table_name="meeting")
    op.drop_index(op.f("ix_meeting_conversation_id"), table_name="meeting")
    op.drop_table("meeting")
    op.drop_index(op.f("ix_call_started_by"), table_name="call")
    op.drop_index(
        "ix_call_live_room_name", table_name="call", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_index(
        "ix_call_live_conversation_id",
        table_name="call",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_index("ix_call_conversation_id_answered_at", table_name="call")
    op.drop_table("call")
    op.drop_index(op.f("ix_bulk_recipient_user_id"), table_name="bulk_recipient")
    op.drop_index(op.f("ix_bulk_recipient_conversation_id"), table_name="bulk_recipient")
    op.drop_table("bulk_recipient")
    op.drop_index("ix_todo_owner_id_due_date", table_name="todo")
    op.drop_index("ix_todo_owner_id_done_at", table_name="todo")
    op.drop_table("todo")
    op.drop_index(op.f("ix_remote_sign_out_user_id"), table_name="remote_sign_out")
    op.drop_table("remote_sign_out")
    op.drop_index("ix_reminder_owner_id_remind_at", table_name="reminder")
    op.drop_table("reminder")
    op.drop_table("presence")
    op.drop_index(op.f("ix_heartbeat_user_id"), table_name="heartbeat")
    op.drop_table("heartbeat")
    op.drop_index(op.f("ix_device_user_id"), table_name="device")
    op.drop_index(op.f("ix_device_last_active_at"), table_name="device")
    op.drop_table("device")
    op.drop_index(op.f("ix_conversation_created_by"), table_name="conversation")
    op.drop_table("conversation")
    op.drop_index(op.f("ix_bulk_batch_sender_id_created_at"), table_name="bulk_batch")
    op.drop_table("bulk_batch")
    op.drop_index(op.f("ix_block_blocked_id"), table_name="block")
    op.drop_table("block")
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
