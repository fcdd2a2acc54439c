"""Sends generated requests, valid and invalid, to every operation of openapi.json.

For a longer run, set SCHEMATHESIS_EXAMPLE_COUNT and SCHEMATHESIS_SEED.
"""

import asyncio
import os
from contextlib import suppress
from functools import cache
from http import HTTPStatus
from pathlib import Path
from random import Random

import hypothesis
import pytest
import schemathesis
from hypothesis.errors import Unsatisfiable
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from midweek.accounts.models import Role
from tests.support.practice import create_practice
from tests.support.route_arguments import Arguments
from tests.support.route_rules import ROUTE_RULES, build_authorized_request, get_authorized_sender, list_rules

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "4"))
"""For each operation and generation mode."""
SEED = int(os.environ.get("SCHEMATHESIS_SEED", "1"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
# Most generated ids, tokens and codes are refused at once, so a valid value usually replaces them.
REFERENCE_FIELDS = {"linkId", "templateId", "challengeToken", "refreshToken", "code"}
VALID_REFERENCE_PROBABILITY = 0.9
VALID_FIELD_PROBABILITY = 0.3


@cache
def load_schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


def get_operation(route):
    method, path = route.split()
    return load_schema()[path][method]


def generate_cases(operation, generation_mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
        database=None,
        deadline=None,
    )
    @hypothesis.given(operation.as_strategy(generation_mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


@cache
def generate_valid_and_invalid_cases(route):
    operation = get_operation(route)
    cases = generate_cases(operation, schemathesis.GenerationMode.POSITIVE)
    # An operation without parameters has no invalid request.
    with suppress(Unsatisfiable):
        cases += generate_cases(operation, schemathesis.GenerationMode.NEGATIVE)
    return cases


def mix_in_valid_values(generated_values, valid_values, random):
    if not isinstance(generated_values, dict):
        return generated_values
    values = dict(generated_values)
    for name, valid_value in valid_values.items():
        is_reference = name in REFERENCE_FIELDS or name.endswith("_id")
        if name in values and random.random() < (
            VALID_REFERENCE_PROBABILITY if is_reference else VALID_FIELD_PROBABILITY
        ):
            values[name] = valid_value
    return values


def build_case(generated_case, valid_arguments, random):
    return generated_case.operation.Case(
        path_parameters=mix_in_valid_values(generated_case.path_parameters, valid_arguments.path_parameters, random),
        query=generated_case.query,
        body=mix_in_valid_values(generated_case.body, valid_arguments.json or {}, random),
        media_type=generated_case.media_type,
    )


async def build_valid_arguments(practice, rule, role):
    if role not in rule.roles:
        return Arguments(practice.record_ids)
    return (await build_authorized_request(practice, rule, role)).arguments


def has_ended_access(rule, successful_case):
    if rule.route == "PATCH /links/{link_id}":
        return successful_case.body.get("status") == "archived"
    return rule.route in ("POST /auth/password/change", "POST /auth/logout")


@pytest.fixture(autouse=True)
def exclude_loopback_from_proxy(monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")


@pytest.mark.parametrize("role", Role)
async def test_response_to_a_valid_request_matches_the_schema(practice, role):
    for rule in list_rules(role):
        request = await build_authorized_request(practice, rule, role)

        response = await request.send(get_authorized_sender(practice, rule, role))

        response.request.read()  # Schemathesis cannot read the streamed body of an upload.
        case = get_operation(rule.route).Case(path_parameters=request.arguments.path_parameters)
        case.validate_response(response.raise_for_status(), checks=CHECKS)


@pytest.mark.parametrize("role", Role)
async def test_generated_request_gets_no_server_error_and_a_response_within_the_schema(
    practice, auth_flows, runtime, clock, server_url, role
):
    random = Random(SEED)

    for rule in ROUTE_RULES:
        for generated_case in generate_valid_and_invalid_cases(rule.route):
            arguments = await build_valid_arguments(practice, rule, role)
            case = build_case(generated_case, arguments, random)
            headers = arguments.headers | practice.get_party(role).headers

            response = await asyncio.to_thread(case.call_and_validate, server_url, headers=headers, checks=CHECKS)

            if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
                clock.advance_time(seconds=int(response.headers["retry-after"][0]))
            elif response.status_code < HTTPStatus.BAD_REQUEST and has_ended_access(rule, case):
                practice = await create_practice(auth_flows, runtime)
