"""Add the accent-insensitive search and the text order of the back office's lists"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn')")


def downgrade() -> None:
    op.execute("DROP COLLATION natural_order")
    op.execute("DROP EXTENSION unaccent")
