import re

CODE_LENGTH = 6
QR_CODE_PREFIX = "midweek://invite/"

# Phone keyboards can turn a hyphen into one of the dashes from U+2010 to U+2015.
_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")


def normalize_code(typed_code: str) -> str:
    code = _SEPARATORS.sub("", typed_code).removeprefix(QR_CODE_PREFIX).upper()
    if len(code) != CODE_LENGTH:
        raise ValueError(f"expected {CODE_LENGTH} characters, not {len(code)}")
    return code
