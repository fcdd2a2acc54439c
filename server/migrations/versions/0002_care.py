"""Create the link, template, invitation, assignment and response tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "activity_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.String(), nullable=True),
        sa.Column("practitioner_id", sa.Uuid(), nullable=True),
        sa.Column("current_version", sa.Integer(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["practitioner_id"], ["practitioner.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("slug"),
    )
    op.create_index("ix_activity_template_practitioner_id", "activity_template", ["practitioner_id"])
    op.create_table(
        "client_link",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("chat_channel_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("messaging_enabled", sa.Boolean(), nullable=False),
        sa.Column("next_session_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_session_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("session_anchor_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("session_interval_weeks", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["client.id"]),
        sa.ForeignKeyConstraint(["practitioner_id"], ["practitioner.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("chat_channel_id"),
        sa.UniqueConstraint("practitioner_id", "client_id", name="uq_client_link_practitioner_client"),
    )
    op.create_index("ix_client_link_client_id", "client_link", ["client_id"])
    op.create_table(
        "invitation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_role", sa.String(32), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("invitee_email", sa.String(), nullable=False),
        sa.Column("invitee_name", sa.String(), nullable=True),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["client_id"], ["client.id"]),
        sa.ForeignKeyConstraint(["link_id"], ["client_link.id"]),
        sa.ForeignKeyConstraint(["practitioner_id"], ["practitioner.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_invitation_invitee_email", "invitation", ["invitee_email"])
    op.create_index("ix_invitation_practitioner_id", "invitation", ["practitioner_id"])
    op.create_index(
        "uq_invitation_pending_by_client",
        "invitation",
        ["client_id", "invitee_email"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "uq_invitation_pending_by_practitioner",
        "invitation",
        ["practitioner_id", "invitee_email"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "template_version",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("modality", sa.String(32), nullable=False),
        sa.Column("purpose", sa.String(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=True),
        sa.Column("source", sa.String(), nullable=True),
        sa.Column("introduce_in_session", sa.Boolean(), nullable=False),
        sa.Column("measure", sa.String(32), nullable=True),
        sa.Column("instructions", sa.String(), nullable=True),
        sa.Column("prompts", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["template_id"], ["activity_template.id"]),
        sa.PrimaryKeyConstraint("template_id", "version"),
    )
    op.create_table(
        "assignment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.String(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("recurrence", sa.String(32), nullable=False),
        sa.Column("interval_weeks", sa.Integer(), nullable=True),
        sa.Column("time_of_day", sa.String(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("pause_intervals", postgresql.DATEMULTIRANGE(), nullable=False),
        sa.Column("cutoff_date", sa.Date(), nullable=True),
        sa.Column("note", sa.LargeBinary(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("response_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["link_id"], ["client_link.id"]),
        sa.ForeignKeyConstraint(["practitioner_id"], ["practitioner.id"]),
        sa.ForeignKeyConstraint(
            ["template_id", "template_version"], ["template_version.template_id", "template_version.version"]
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("practitioner_id", "idempotency_key", name="uq_assignment_idempotency_key"),
    )
    op.create_index(
        "ix_assignment_cutoff",
        "assignment",
        ["link_id", "cutoff_date"],
        postgresql_where=sa.text("cutoff_date IS NOT NULL"),
    )
    op.create_index("ix_assignment_last_sent", "assignment", ["practitioner_id", "template_id", "created_at"])
    op.create_index(
        "ix_assignment_link_status",
        "assignment",
        ["link_id", "status"],
        postgresql_include=["end_date", "created_at", "id"],
    )
    op.create_table(
        "response",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("assignment_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("entry_date", sa.Date(), nullable=False),
        sa.Column("answers", sa.LargeBinary(), nullable=False),
        sa.Column("mood_value", sa.Integer(), nullable=True),
        sa.Column("emotions", sa.LargeBinary(), nullable=False),
        sa.Column("need_help", sa.LargeBinary(), nullable=True),
        sa.Column("excerpt", sa.LargeBinary(), nullable=True),
        sa.Column("measure", sa.String(32), nullable=True),
        sa.Column("score_total", sa.Integer(), nullable=True),
        sa.Column("seen_by_practitioner", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignment_id"], ["assignment.id"]),
        sa.ForeignKeyConstraint(["link_id"], ["client_link.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("assignment_id", "due_date", name="uq_response_slot"),
    )
    op.create_index("ix_response_created", "response", ["link_id", "created_at"])
    op.create_index("ix_response_entry_date", "response", ["link_id", "entry_date"], postgresql_include=["mood_value"])
    op.create_index(
        "ix_response_excerpt",
        "response",
        ["link_id", "submitted_at", "id"],
        postgresql_where=sa.text("excerpt IS NOT NULL"),
    )
    op.create_index(
        "ix_response_scored",
        "response",
        ["link_id", "measure", "entry_date", "created_at"],
        postgresql_include=["id", "score_total"],
        postgresql_where=sa.text("measure IS NOT NULL"),
    )
    op.create_index("ix_response_submitted", "response", ["link_id", "submitted_at", "id"])
    op.create_index("ix_response_unseen", "response", ["link_id"], postgresql_where=sa.text("NOT seen_by_practitioner"))
    op.create_table(
        "help_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("response_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("entry_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("addressed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["link_id"], ["client_link.id"]),
        sa.ForeignKeyConstraint(["response_id"], ["response.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_help_request_entry_date", "help_request", ["link_id", "entry_date"])
    op.create_index(
        "ix_help_request_open", "help_request", ["link_id"], postgresql_where=sa.text("addressed_at IS NULL")
    )
    op.create_index("ix_help_request_response_id", "help_request", ["response_id"])
    op.create_table(
        "response_counter",
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("last_session_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("response_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["link_id"], ["client_link.id"]),
        sa.PrimaryKeyConstraint("link_id"),
    )
    op.create_table(
        "response_revision",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("response_id", sa.Uuid(), nullable=False),
        sa.Column("answers", sa.LargeBinary(), nullable=False),
        sa.Column("score_total", sa.Integer(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["response_id"], ["response.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_response_revision_response_id", "response_revision", ["response_id"])


def downgrade() -> None:
    op.drop_table("response_revision")
    op.drop_table("response_counter")
    op.drop_table("help_request")
    op.drop_table("response")
    op.drop_table("assignment")
    op.drop_table("template_version")
    op.drop_table("invitation")
    op.drop_table("client_link")
    op.drop_table("activity_template")
