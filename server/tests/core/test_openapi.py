import pytest


@pytest.fixture
def operations(shared_api):
    return [operation for path in shared_api.openapi()["paths"].values() for operation in path.values()]


def test_operation_ids_are_unique(operations):
    operation_ids = [operation["operationId"] for operation in operations]

    assert sorted(operation_ids) == sorted(set(operation_ids))


def test_every_documented_error_has_the_api_shape(operations):
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in operations
        for status, response in operation["responses"].items()
        if status >= "4"
    }

    assert error_schemas == {"#/components/schemas/ErrorResponse"}
