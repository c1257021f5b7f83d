"""Index withheld edits by sender

Revision ID: 0002
"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_index(
        "ix_message_withheld_edit",
        "message",
        ["sender_id"],
        postgresql_where=sa.text("withheld_body IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_message_withheld_edit", table_name="message")
