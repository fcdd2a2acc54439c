import pytest

from midweek.accounts.models import Role
from tests.support.access import watch_audit_log
from tests.support.route_rules import Scope, build_authorized_request, get_authorized_sender, list_rules

pytestmark = pytest.mark.parametrize("role", Role)


async def collect_audit_events(practice, database_url, rules, role, *, sender=None):
    """Return the audit events of each route when `sender`, by default the authorized one, calls it."""
    events = {}
    for rule in rules:
        request = await build_authorized_request(practice, rule, role)
        audit_log = await watch_audit_log(database_url)
        await request.send(sender or get_authorized_sender(practice, rule, role))
        events[rule.route] = await audit_log.list_events()
    return events


async def test_access_writes_the_audit_action_of_its_route(practice, database_url, role):
    rules = [rule for rule in list_rules(role) if rule.audit_action]

    events = await collect_audit_events(practice, database_url, rules, role)

    assert {route: {event[:2] for event in route_events} for route, route_events in events.items()} == {
        rule.route: {(rule.audit_action, "success")} for rule in rules
    }


async def test_audit_event_of_a_links_record_names_the_caller_and_the_link(practice, database_url, role):
    rules = [rule for rule in list_rules(role, Scope.LINK_RECORD) if rule.audit_action]

    events = await collect_audit_events(practice, database_url, rules, role)

    caller_id = practice.get_party(role).id
    assert events == {rule.route: [(rule.audit_action, "success", caller_id, practice.link.id)] for rule in rules}


async def test_refused_access_to_a_links_record_is_audited_as_denied(practice, database_url, role):
    unrelated_account, rules = practice.get_unrelated_account(role), list_rules(role, Scope.LINK_RECORD)

    events = await collect_audit_events(practice, database_url, rules, role, sender=unrelated_account)

    assert events == {rule.route: [("access", "denied", unrelated_account.id, None)] for rule in rules}


async def test_unaudited_route_returns_nothing_about_a_client(practice, role):
    client_values = [practice.link.id, str(practice.link.client.id), practice.link.client.email]

    for rule in (rule for rule in list_rules(role) if not rule.audit_action):
        request = await build_authorized_request(practice, rule, role)
        response = await request.send(get_authorized_sender(practice, rule, role))

        assert [value for value in client_values if value in response.text] == [], rule.route
