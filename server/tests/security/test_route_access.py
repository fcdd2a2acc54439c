"""Tries every route as every kind of caller. A failed comparison names the routes that differ."""

from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from midweek.accounts.models import Role
from tests.support.access import capture_state
from tests.support.route_rules import ROUTE_RULES, Scope, build_authorized_request, get_authorized_sender, list_rules

PROTECTED_SCOPES = [scope for scope in Scope if scope is not Scope.PUBLIC]
UNAUTHORIZED = (401, "unauthorized")
FORBIDDEN = (403, "forbidden")
NOT_FOUND = (404, "not_found")

for_each_role = pytest.mark.parametrize("role", Role)


def get_other_role(role):
    return Role.CLIENT if role is Role.PRACTITIONER else Role.PRACTITIONER


async def build_requests(practice, rules, role, *, reauthenticated_caller=None):
    requests = [await rule.build_request(practice, role) for rule in rules]
    if reauthenticated_caller is None:
        return requests
    return [await request.reauthenticate(reauthenticated_caller) for request in requests]


async def collect_refusals(runtime, requests, sender):
    """Return each route's status and error code, having asserted that no request changed anything."""
    state = await capture_state(runtime)
    responses = {request.rule.route: await request.send(sender) for request in requests}
    assert await capture_state(runtime) == state
    return {
        route: (response.status_code, response.json()["code"] if response.is_error else None)
        for route, response in responses.items()
    }


async def list_routes_naming_link(practice, rules, role, sender):
    requests = await build_requests(practice, rules, role)
    responses = {request.rule.route: (await request.send(sender)).raise_for_status() for request in requests}
    return [route for route, response in responses.items() if practice.link.id in response.text]


def list_routes(rules):
    return [rule.route for rule in rules]


def test_every_route_is_classified(shared_api):
    routes = [f"{method} {route.path}" for route in iter_route_contexts(shared_api.routes) for method in route.methods]

    assert sorted(routes) == sorted(list_routes(ROUTE_RULES))


@for_each_role
async def test_authorized_caller_succeeds(practice, role):
    errors = {}

    for rule in list_rules(role):
        request = await build_authorized_request(practice, rule, role)
        response = await request.send(get_authorized_sender(practice, rule, role))
        if not response.is_success:
            errors[rule.route] = response.text

    assert errors == {}


@for_each_role
async def test_anonymous_caller_is_refused(practice, runtime, http_client, role):
    rules = list_rules(role, *PROTECTED_SCOPES)
    requests = await build_requests(practice, rules, role, reauthenticated_caller=practice.get_party(role))

    refusals = await collect_refusals(runtime, requests, http_client)

    assert refusals == dict.fromkeys(list_routes(rules), UNAUTHORIZED)


@for_each_role
async def test_signed_out_caller_is_refused(practice, runtime, role):
    caller, rules = practice.get_party(role), list_rules(role, *PROTECTED_SCOPES)
    requests = await build_requests(practice, rules, role, reauthenticated_caller=caller)
    await caller.post("/auth/logout")

    refusals = await collect_refusals(runtime, requests, caller)

    assert refusals == dict.fromkeys(list_routes(rules), UNAUTHORIZED)


@for_each_role
async def test_other_party_of_the_link_is_refused_for_their_role(practice, runtime, role):
    caller = practice.get_party(get_other_role(role))
    rules = [rule for rule in list_rules(role) if caller.role not in rule.roles]
    requests = await build_requests(practice, rules, role, reauthenticated_caller=caller)

    refusals = await collect_refusals(runtime, requests, caller)

    assert refusals == dict.fromkeys(list_routes(rules), FORBIDDEN)


@for_each_role
async def test_another_account_of_the_same_role_is_refused(practice, runtime, role):
    unrelated_account, rules = (
        practice.get_unrelated_account(role),
        list_rules(role, Scope.OWN_RECORD, Scope.LINK_RECORD),
    )
    requests = await build_requests(practice, rules, role, reauthenticated_caller=unrelated_account)

    refusals = await collect_refusals(runtime, requests, unrelated_account)

    assert refusals == {rule.route: rule.unrelated_account_error for rule in rules}


@for_each_role
async def test_party_of_an_archived_link_is_refused(practice, runtime, role):
    caller, rules = practice.get_party(role), list_rules(role, Scope.LINK_RECORD)
    requests = await build_requests(practice, rules, role, reauthenticated_caller=caller)
    await practice.link.update_fields(status="archived")

    refusals = await collect_refusals(runtime, requests, caller)

    assert refusals == dict.fromkeys(list_routes(rules), NOT_FOUND)


@for_each_role
async def test_caller_without_reauthentication_is_refused(practice, runtime, role):
    rules = [rule for rule in list_rules(role) if rule.needs_reauthentication]
    requests = await build_requests(practice, rules, role)

    refusals = await collect_refusals(runtime, requests, practice.get_party(role))

    assert refusals == dict.fromkeys(list_routes(rules), (403, "reauthentication_required"))


@for_each_role
async def test_refusal_of_someone_elses_record_equals_that_of_a_missing_one(practice, role):
    unrelated_account = practice.get_unrelated_account(role)
    rules = [rule for rule in list_rules(role, Scope.OWN_RECORD, Scope.LINK_RECORD) if "{" in rule.route]
    missing_id = str(uuid4())

    for request in await build_requests(practice, rules, role, reauthenticated_caller=unrelated_account):
        path_parameters = request.arguments.path_parameters
        id_name = next(name for name in path_parameters if f"{{{name}}}" in request.rule.route)
        missing_request = request.replace_arguments(path_parameters=path_parameters | {id_name: missing_id})
        response, missing_response = (
            await request.send(unrelated_account),
            await missing_request.send(unrelated_account),
        )

        assert response.text.replace(path_parameters[id_name], missing_id) == missing_response.text


@for_each_role
async def test_lists_show_a_link_to_its_party(practice, role):
    rules = list_rules(role, Scope.ACTIVE_LINKS)

    assert await list_routes_naming_link(practice, rules, role, practice.get_party(role)) == list_routes(rules)


@for_each_role
async def test_lists_hide_a_link_from_another_account(practice, role):
    rules = [rule for rule in list_rules(role, Scope.ACCOUNT, Scope.ACTIVE_LINKS) if rule.route.startswith("GET")]

    assert await list_routes_naming_link(practice, rules, role, practice.get_unrelated_account(role)) == []


@for_each_role
async def test_lists_hide_an_archived_link(practice, role):
    rules = list_rules(role, Scope.ACTIVE_LINKS)
    await practice.link.update_fields(status="archived")

    assert await list_routes_naming_link(practice, rules, role, practice.get_party(role)) == []
