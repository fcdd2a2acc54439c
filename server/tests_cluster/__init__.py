import pytest

# conftest.py imports these helpers before pytest loads them as plugins.
pytest.register_assert_rewrite("tests.support")
