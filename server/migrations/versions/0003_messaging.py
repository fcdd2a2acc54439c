"""Create the notification, file and message tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("practitioner_id", sa.Uuid(), sa.ForeignKey("practitioner.id"), nullable=False),
        sa.Column("link_id", sa.Uuid(), sa.ForeignKey("client_link.id"), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_notification_created", "notification", ["practitioner_id", "created_at", "id"])
    op.create_index(
        "uq_notification_unread_source",
        "notification",
        ["practitioner_id", "kind", "source_id"],
        unique=True,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "shared_file",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("link_id", sa.Uuid(), sa.ForeignKey("client_link.id"), nullable=False),
        sa.Column("uploader_role", sa.String(32), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("mime_type", sa.String(32), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_shared_file_created", "shared_file", ["link_id", "created_at", "id"])
    op.create_table(
        "channel",
        sa.Column("id", sa.Uuid(), sa.ForeignKey("client_link.chat_channel_id"), primary_key=True),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("practitioner_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("practitioner_unread_count", sa.Integer(), nullable=False),
        sa.Column("client_read_sequence", sa.BigInteger(), nullable=False),
        sa.Column("client_unread_count", sa.Integer(), nullable=False),
        sa.Column("last_client_message_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.create_table(
        "message",
        sa.Column("channel_id", sa.Uuid(), sa.ForeignKey("channel.id"), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), primary_key=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), sa.ForeignKey("account.id"), nullable=False),
        sa.Column("sender_role", sa.String(32), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("attachment_key", sa.String(), nullable=True),
        sa.Column("response_id", sa.Uuid(), sa.ForeignKey("response.id"), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("sender_id", "id", name="uq_message_sender_id"),
    )


def downgrade() -> None:
    for table_name in ("message", "channel", "shared_file", "notification"):
        op.drop_table(table_name)
