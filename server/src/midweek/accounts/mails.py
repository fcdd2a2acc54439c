"""The text of every mail. None holds a name or health content."""

from midweek.accounts.models import ChallengePurpose
from midweek.core.protocols import Mail

_CODE_INSTRUCTIONS = {
    ChallengePurpose.SIGN_UP: "Enter this code in Midweek to confirm your email address:",
    ChallengePurpose.SIGN_IN: "Enter this code in Midweek to finish signing in:",
    ChallengePurpose.RESET_PASSWORD: "Enter this code in Midweek to reset your password:",
}
_IGNORE_NOTICE = "If this wasn't you, you can ignore this email."


def build_code_mail(recipient: str, purpose: ChallengePurpose, code: str, lifetime_minutes: int) -> Mail:
    return Mail(
        recipient,
        "Your Midweek code",
        f"{_CODE_INSTRUCTIONS[purpose]}\n\n{code}\n\n"
        f"It works once, for {lifetime_minutes} minutes. Don't share it with anyone.\n{_IGNORE_NOTICE}\n",
    )


def build_account_exists_mail(recipient: str) -> Mail:
    return Mail(
        recipient,
        "You already have a Midweek account",
        "Someone tried to sign up for Midweek with this email address, but you already have an account.\n\n"
        f"Sign in instead, or reset your password from the sign-in screen.\n{_IGNORE_NOTICE}\n",
    )


def build_no_account_mail(recipient: str) -> Mail:
    return Mail(
        recipient,
        "No Midweek account uses this address",
        "Someone asked to reset a Midweek password, but we found no account for this email address.\n\n"
        f"Try another address that you use, or sign up.\n{_IGNORE_NOTICE}\n",
    )
