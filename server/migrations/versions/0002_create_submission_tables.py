"""Create submission tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("author_id", sa.Uuid, nullable=False, index=True),
        sa.Column("status", sa.Enum("PENDING", "APPROVED", "REJECTED", name="submissionstatus"), nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("reject_reason", sa.String),
        sa.Column("content", sa.JSON, nullable=False),
        sa.Column("upload_digest", sa.String, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["profiles.user_id"], ondelete="CASCADE"),
        sa.Index("ix_submissions_keyset", "status", "updated_at", "id"),
    )
    op.create_table(
        "photos",
        sa.Column("submission_id", sa.Uuid, primary_key=True),
        sa.Column("variant", sa.Enum("FULL", "THUMBNAIL", name="photovariant"), primary_key=True),
        sa.Column("jpeg", sa.LargeBinary, nullable=False),
        sa.ForeignKeyConstraint(["submission_id"], ["submissions.id"], ondelete="CASCADE"),
    )
    op.create_table("deleted_submissions", sa.Column("id", sa.Uuid, primary_key=True))
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("submission_id", sa.Uuid, nullable=False),
        sa.Column("reporter_id", sa.Uuid, nullable=False, index=True),
        sa.Column("reason", sa.String, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["submission_id"], ["submissions.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["reporter_id"], ["profiles.user_id"], ondelete="CASCADE"),
        sa.UniqueConstraint("submission_id", "reporter_id"),
        sa.Index("ix_reports_keyset", "created_at", "id"),
    )


def downgrade() -> None:
    for table_name in ("reports", "deleted_submissions", "photos", "submissions"):
        op.drop_table(table_name)
    op.execute("DROP TYPE photovariant, submissionstatus")
