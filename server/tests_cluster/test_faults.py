"""The app's real outbox sends batches of items to a real server, and one fault interrupts each batch."""

import random
from contextlib import AsyncExitStack
from dataclasses import dataclass
from itertools import chain

import pytest
from sqlmodel import select

from midweek.accounts.auth_sessions import issue_tokens
from midweek.accounts.models import AuthSession
from midweek.assignments.models import Assignment
from midweek.core.context import open_context
from midweek.messages.models import Message
from tests.support.care import DAILY_MOOD, get_template
from tests_cluster.faults import FAULTS, Deployment, Fault, block_writes, wait_for_blocked_write
from tests_cluster.headless_app import HeadlessApp, Item, build_headless_app
from tests_cluster.tcp_proxy import TcpProxy

LINK_COUNT = 5


@dataclass(frozen=True)
class Workload:
    message_count: int
    assignment_count: int
    round_count: int
    """A round injects each fault once."""


SHORT_WORKLOAD = Workload(message_count=300, assignment_count=30, round_count=2)
FULL_WORKLOAD = Workload(message_count=2_000, assignment_count=200, round_count=8)


@dataclass(frozen=True)
class Batch:
    items: list[Item]
    fault: Fault
    sent_count: int | None
    """The fault follows this many acknowledgements. With `None`, it hits a write that waits inside PostgreSQL."""


def plan_batches(workload, links, seed):
    """Alternate between rounds whose faults cannot miss and rounds whose faults hit an arbitrary step of a send."""
    generator = random.Random(seed)
    kinds = ["message"] * workload.message_count + ["assignment"] * workload.assignment_count
    generator.shuffle(kinds)
    items = [Item(kind, generator.choice(links), f"{kind} {index}") for index, kind in enumerate(kinds)]
    batch_size = len(items) // (workload.round_count * len(FAULTS))

    batches = []
    for round_index in range(workload.round_count):
        for fault in generator.sample(FAULTS, len(FAULTS)):
            batch_items, items = items[:batch_size], items[batch_size:]
            sent_count = generator.randint(1, batch_size // 2) if round_index % 2 else None
            batches.append(Batch(batch_items, fault, sent_count))
    return batches


async def send_batch(headless_app, deployment, batch):
    """Return the outcomes of the attempts that were in flight when the fault began."""
    async with AsyncExitStack() as fault_scope:
        async with AsyncExitStack() as lock_scope:
            if batch.sent_count is None:
                await lock_scope.enter_async_context(block_writes(deployment.database_url))
                await headless_app.enqueue_items(batch.items)
                await wait_for_blocked_write(deployment.database_url)
            else:
                await headless_app.enqueue_items(batch.items)
                await headless_app.wait_until_sent(batch.items, batch.sent_count)
            attempts = headless_app.list_open_attempts(batch.items)
            await fault_scope.enter_async_context(batch.fault.inject(deployment))
        outcomes = await headless_app.wait_for_outcomes(attempts)
    await headless_app.wait_until_sent(batch.items, len(batch.items))
    return outcomes


async def check_stored_items(runtime, link, items):
    """Assert that the link holds exactly `items`, in their order."""
    async with open_context(runtime) as context:
        messages = await context.db_session.exec(select(Message).where(Message.channel_id == link.channel_id))
        messages = sorted(messages, key=lambda message: message.sequence)
        assignments = await context.db_session.exec(select(Assignment).where(Assignment.link_id == link.id))
        records = [(message.created_at, message.text) for message in messages]
        records += [(assignment.created_at, assignment.note) for assignment in assignments]

    assert [label for _, label in sorted(records)] == [item.label for item in items]
    expected_texts = [item.label for item in items if item.kind == "message"]
    assert [(message.sequence, message.text) for message in messages] == list(enumerate(expected_texts, start=1))


def print_summary(batches, outcomes_by_batch):
    print(f"\n{'Fault':32} {'Injected':>9} {'In flight':>10} {'Repeated':>9}")
    for fault in FAULTS:
        injections = [
            outcomes for batch, outcomes in zip(batches, outcomes_by_batch, strict=True) if batch.fault is fault
        ]
        outcomes = list(chain(*injections))
        print(f"{fault.name:32} {len(injections):9} {len(outcomes):10} {outcomes.count('queued'):9}")


@pytest.fixture
async def deployment(servers, redis_process, database_url):
    proxy = TcpProxy(servers[0].port)
    await proxy.start()
    yield Deployment(servers[0], proxy, redis_process, database_url)
    proxy.stop()


@pytest.fixture(scope="session")
def bundle_path(tmp_path_factory):
    return build_headless_app(tmp_path_factory.mktemp("headless-app"))


@pytest.fixture
async def headless_app(bundle_path, deployment, practitioner, runtime):
    async with open_context(runtime) as context:
        auth_session = await context.db_session.get(AuthSession, practitioner.auth_session_id)
        tokens = issue_tokens(context, auth_session, practitioner.role)
    headless_app = HeadlessApp(bundle_path, await get_template(practitioner, DAILY_MOOD))
    try:
        await headless_app.start(deployment.proxy.url, tokens.model_dump(mode="json"))
        yield headless_app
    finally:
        await headless_app.kill()


async def test_every_item_is_stored_once_and_in_order(
    headless_app, deployment, servers, runtime, create_link, connect_socket, pytestconfig, capsys
):
    workload = FULL_WORKLOAD if pytestconfig.getoption("full_workload") else SHORT_WORKLOAD
    links = [await create_link() for _ in range(LINK_COUNT)]
    batches = plan_batches(workload, links, pytestconfig.getoption("fault_seed"))
    items = [item for batch in batches for item in batch.items]
    # The second process is never restarted, so it has to regain PostgreSQL and Redis by itself.
    remote_socket = await connect_socket(links[0].client, url=servers[1].url)

    outcomes_by_batch = [await send_batch(headless_app, deployment, batch) for batch in batches]

    assert len(items) == workload.message_count + workload.assignment_count
    for link in links:
        await check_stored_items(runtime, link, [item for item in items if item.link is link])
    for batch, outcomes in zip(batches, outcomes_by_batch, strict=True):
        if batch.sent_count is None:
            assert batch.fault.expected_outcome in outcomes, f"fault {batch.fault.name!r} hit no item in flight"

    assert await remote_socket.join_channel(links[0]) == {}
    await deployment.redis_process.wait_for_subscribers(2)
    await headless_app.enqueue_items([Item("message", links[0], "after the faults")])
    assert (await remote_socket.wait_for_payload("message:new"))["text"] == "after the faults"

    with capsys.disabled():
        print_summary(batches, outcomes_by_batch)
