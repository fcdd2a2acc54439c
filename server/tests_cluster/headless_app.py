"""Drives the phone app's outbox in a Node process. The other side is tests/faults/headless-app.js."""

import asyncio
import json
import os
import subprocess
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

from tests.support.accounts import TIME_ZONE
from tests.support.care import Link

PROJECT_DIRECTORY = Path(__file__).parents[2]
# Exceeds the app's longest retry delay, 30 s.
PROGRESS_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Item:
    kind: str
    link: Link
    label: str
    """Unique. It is stored as a message's text or an assignment's note."""


def build_headless_app(output_directory):
    """Return the path of the bundle."""
    command = ["npx", "vite", "build", "--config", "tests/faults/vite.config.mjs", "--outDir", output_directory]
    subprocess.run(command, cwd=PROJECT_DIRECTORY, check=True)
    return output_directory / "headless-app.mjs"


class HeadlessApp:
    def __init__(self, bundle_path, template):
        self._bundle_path = bundle_path
        self._template = template
        self._process = None
        self._reader_task = None
        self._output_event = asyncio.Event()
        self._statuses_by_label = defaultdict(list)

    async def start(self, api_url, token_reply):
        self._process = await asyncio.create_subprocess_exec(
            "node",
            self._bundle_path,
            env=os.environ | {"NODE_ENV": "production", "NO_PROXY": "*"},
            stdin=asyncio.subprocess.PIPE,
            stdout=asyncio.subprocess.PIPE,
        )
        self._reader_task = asyncio.create_task(self._read_statuses())
        await self._write_line({"apiUrl": api_url, "tokenReply": token_reply})

    async def kill(self):
        if self._process and self._process.returncode is None:
            self._process.kill()
            await self._process.wait()
            await self._reader_task

    async def enqueue_items(self, items):
        await self._write_line([{"kind": item.kind, "fields": self._build_fields(item)} for item in items])
        await self._wait_until(lambda: self._statuses_by_label[items[-1].label])

    async def wait_until_sent(self, items, item_count):
        """Wait until `item_count` of `items` have left the outbox."""
        await self._wait_until(lambda: sum(self._get_status(item) == "sent" for item in items) >= item_count)

    def list_open_attempts(self, items):
        """Return a `(label, index of its outcome)` for each of `items` that awaits the server's reply."""
        return [
            (item.label, len(self._statuses_by_label[item.label]))
            for item in items
            if self._get_status(item) == "sending"
        ]

    async def wait_for_outcomes(self, attempts):
        """Return each attempt's outcome: "sent", or "queued" if the app has to repeat it."""
        await self._wait_until(lambda: all(len(self._statuses_by_label[label]) > index for label, index in attempts))
        return [self._statuses_by_label[label][index] for label, index in attempts]

    def _get_status(self, item):
        return self._statuses_by_label[item.label][-1]

    def _build_fields(self, item):
        if item.kind == "message":
            return {"linkId": item.link.id, "channelId": item.link.channel_id, "text": item.label}
        return {
            "linkId": item.link.id,
            "title": self._template["title"],
            "category": self._template["category"],
            "clientTimeZone": TIME_ZONE,
            "request": {
                "linkId": item.link.id,
                "templateId": self._template["id"],
                "recurrence": "once",
                "note": item.label,
            },
        }

    async def _write_line(self, value):
        self._process.stdin.write(json.dumps(value).encode() + b"\n")
        await self._process.stdin.drain()

    async def _read_statuses(self):
        async for line in self._process.stdout:
            change = json.loads(line)
            self._statuses_by_label[change["label"]].append(change["status"])
            self._output_event.set()
        self._output_event.set()

    async def _wait_until(self, is_satisfied):
        async with asyncio.timeout(PROGRESS_TIMEOUT_SECONDS):
            while not is_satisfied():
                assert not self._reader_task.done(), "the app exited; its reason is in the captured standard error"
                self._output_event.clear()
                await self._output_event.wait()
