"""Fixed-window attempt limits, stored in PostgreSQL so that they hold across processes."""

import hashlib
import ipaddress
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from midweek.accounts.models import ThrottleCounter
from midweek.core.context import Context
from midweek.core.errors import RateLimitedError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class ThrottlePolicy:
    """Limits on the attempts for a subject (an account or an email) within `window`.

    A `subject_and_ip_limit` below `subject_limit` keeps one IP address from exhausting the owner's attempts.
    `ip_limit` is far above both, so that many accounts can share one IP address.
    """

    name: str
    subject_and_ip_limit: int = 10
    subject_limit: int = 30
    ip_limit: int = 200
    window: timedelta = timedelta(minutes=15)


@asynccontextmanager
async def throttle_failures(
    context: Context, policy: ThrottlePolicy, subject: str, *, is_trusted_ip: bool = False
) -> AsyncIterator[None]:
    """Count the block as an attempt if it raises. This commits on entry, so enter it before any write."""
    await count_attempt(context, policy, subject, is_trusted_ip=is_trusted_ip)
    yield
    await refund_attempt(context, policy, subject)


async def count_attempt(context: Context, policy: ThrottlePolicy, subject: str, *, is_trusted_ip: bool = False) -> None:
    """Count an attempt and commit, or raise `RateLimitedError` and leave the counters to the rollback.

    Counting precedes the attempt, so concurrent attempts cannot exceed a limit. With `is_trusted_ip`, the attempts
    from other IP addresses do not block this one.
    """
    limits = (policy.subject_and_ip_limit, math.inf if is_trusted_ip else policy.subject_limit, policy.ip_limit)
    counters = await _add_to_counters(context, policy, subject, 1)
    blocked_until = [
        expires_at for (attempt_count, expires_at), limit in zip(counters, limits, strict=True) if attempt_count > limit
    ]
    if blocked_until:
        retry_after_seconds = math.ceil((max(blocked_until) - context.now).total_seconds())
        raise RateLimitedError(
            f"too many {policy.name} attempts; retry after {retry_after_seconds} s",
            retry_after_seconds=retry_after_seconds,
        )
    await context.commit()


async def refund_attempt(context: Context, policy: ThrottlePolicy, subject: str) -> None:
    await _add_to_counters(context, policy, subject, -1)


async def _add_to_counters(
    context: Context, policy: ThrottlePolicy, subject: str, increment: int
) -> list[tuple[int, datetime]]:
    """Return (attempt_count, expires_at) for the subject at this IP address, the subject, and the IP address."""
    network = _get_network(context.ip_address)
    # Every caller locks the three rows in this order, which rules out deadlocks.
    keys = (f"subject {subject} ip {network}", f"subject {subject}", f"ip {network}")
    key_hashes = [hashlib.sha256(f"{policy.name} {key}".encode()).hexdigest() for key in keys]
    new_window = {"attempt_count": max(increment, 0), "expires_at": context.now + policy.window}
    is_expired = col(ThrottleCounter.expires_at) <= context.now
    result = await context.db_session.exec(
        insert(ThrottleCounter)
        .values([{"key_hash": key_hash, **new_window} for key_hash in key_hashes])
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "attempt_count": case(
                    (is_expired, new_window["attempt_count"]),
                    else_=func.greatest(ThrottleCounter.attempt_count + increment, 0),
                ),
                "expires_at": case((is_expired, new_window["expires_at"]), else_=ThrottleCounter.expires_at),
            },
        )
        .returning(col(ThrottleCounter.key_hash), col(ThrottleCounter.attempt_count), col(ThrottleCounter.expires_at))
    )
    counters = {key_hash: (attempt_count, expires_at) for key_hash, attempt_count, expires_at in result}
    return [counters[key_hash] for key_hash in key_hashes]


def _get_network(ip_address: str | None) -> str:
    """Return the /64 network of an IPv6 address, since one subscriber holds all of it, and any other value as is."""
    try:
        address = ipaddress.IPv6Address(ip_address)
    except ValueError:
        return str(ip_address)
    return str(
        address.ipv4_mapped or ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )
