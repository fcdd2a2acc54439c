"""Observes what a request or a socket event leaves behind."""

from dataclasses import dataclass

from tests.support.database import dump_database, execute_sql
from tests.support.files import list_stored_files

# A refusal is audited and counted.
TABLES_WRITTEN_BY_REFUSALS = ("audit_event", "throttle_counter")


@dataclass(frozen=True)
class AuditLog:
    """The events after `start_sequence`."""

    database_url: str
    start_sequence: int

    async def list_events(self):
        """Return (action, outcome, actor id, link id) tuples."""
        rows = await execute_sql(
            self.database_url,
            "SELECT action, outcome, actor_id, link_id::text FROM audit_event WHERE sequence > $1 ORDER BY sequence",
            self.start_sequence,
        )
        return [tuple(row) for row in rows]


async def watch_audit_log(database_url):
    ((last_sequence,),) = await execute_sql(database_url, "SELECT coalesce(max(sequence), 0) FROM audit_event")
    return AuditLog(database_url, last_sequence)


async def capture_state(runtime):
    """Return everything that a refusal must leave unchanged."""
    tables = await dump_database(runtime.settings.database_url)
    return {name: rows for name, rows in tables.items() if name not in TABLES_WRITTEN_BY_REFUSALS} | {
        "stored files": sorted(list_stored_files(runtime.settings)),
        "mail count": len(runtime.services.mailer.mails),
        "push count": len(runtime.services.push_sender.pushes),
    }
