import io
import json
from zipfile import ZipFile

import pytest

from midweek.exports.service import BATCH_ROW_COUNT
from tests.support.api import read_error
from tests.support.care import DAILY_MOOD, build_measure_answers
from tests.support.database import execute_sql
from tests.support.files import JPEG_CONTENT, PDF_CONTENT, upload_file


async def export_archive(link):
    headers = await link.practitioner.get_reauthentication_headers()
    response = await link.practitioner.get(f"/links/{link.id}/export", headers=headers)
    assert response.status_code == 200, response.text
    return ZipFile(io.BytesIO(response.content))


async def export_json(link):
    return json.loads((await export_archive(link)).read("record.json"))


async def export_html(link):
    return (await export_archive(link)).read("record.html").decode()


async def test_export_requires_reauthentication(link):
    response = await link.practitioner.get(f"/links/{link.id}/export")

    assert read_error(response) == (403, "reauthentication_required")


async def test_export_is_audited(link, database_url):
    await export_archive(link)

    rows = await execute_sql(database_url, "SELECT actor_id, link_id::text FROM audit_event WHERE action = 'export'")

    assert [tuple(row) for row in rows] == [(link.practitioner.id, link.id)]


async def test_new_link_exports_the_two_documents(link):
    assert (await export_archive(link)).namelist() == ["record.html", "record.json"]


async def test_markup_in_any_users_text_is_shown_as_text(chat):
    markup = "<script>alert(1)</script>"
    await chat.link.update_fields(displayName=markup)
    assignment = await chat.link.assign_template(DAILY_MOOD, note=markup)
    await chat.link.submit_answers(assignment, {"mood": 3, "reflection": markup, "need_help": markup})
    await chat.link.submit_answers(assignment, {"mood": 4, "reflection": markup})
    shared_file = await upload_file(chat.link.client, chat.link, f'">{markup}.pdf')
    await chat.client_socket.send_message(chat.link, markup, attachmentKey=shared_file["storageKey"])

    html = await export_html(chat.link)

    assert "<script" not in html
    assert '<dd class="text" dir="auto">&lt;script&gt;alert(1)&lt;/script&gt;</dd>' in html


@pytest.mark.parametrize(
    ("name", "expected_path"),
    [
        ("../x.pdf", "files/_x.pdf"),
        ("/etc/x.pdf", "files/_etc_x.pdf"),
        ("..\\x.pdf", "files/_x.pdf"),
        ("..", "files/file.pdf"),
        ("План 测试.pdf", "files/План 测试.pdf"),
        ("run.bat", "files/run.bat.pdf"),
        ("CON.pdf", "files/_CON.pdf"),
        ("测" * 250, f"files/{'测' * 66}.pdf"),
    ],
    ids=["parent", "absolute", "backslash", "dots", "non-Latin", "wrong extension", "device", "long"],
)
async def test_file_stays_inside_the_files_directory(link, name, expected_path):
    await upload_file(link.client, link, name)

    assert (await export_archive(link)).namelist()[2:] == [expected_path]


async def test_files_that_share_a_name_are_all_kept(link, clock):
    for number, name in enumerate(["plan.pdf", "Plan.pdf", "plan.pdf"]):
        clock.advance_time(minutes=1)
        await upload_file(link.client, link, name, PDF_CONTENT + b"%d" % number)

    archive = await export_archive(link)

    assert {path: archive.read(path) for path in archive.namelist()[2:]} == {
        "files/plan.pdf": PDF_CONTENT + b"0",
        "files/Plan (2).pdf": PDF_CONTENT + b"1",
        "files/plan (3).pdf": PDF_CONTENT + b"2",
    }


async def test_html_links_to_each_file(link):
    await upload_file(link.client, link, "Mood #1.jpg", JPEG_CONTENT)

    assert '<a href="files/Mood%20%231.jpg" dir="auto">Mood #1.jpg</a>' in await export_html(link)


async def test_json_keeps_every_revision_with_its_score(link, clock):
    assignment = await link.assign_template("PHQ-9", "weekly")
    for total in (4, 10, 15):
        clock.advance_time(minutes=1)
        await link.submit_answers(assignment, build_measure_answers("PHQ-9", total))

    [response] = (await export_json(link))["responses"]

    scores = [submission["score"] for submission in [*response["revisions"], response]]
    assert [(score["total"], score["severityBand"]) for score in scores] == [
        (4, "minimal"),
        (10, "moderate"),
        (15, "moderately_severe"),
    ]


async def test_html_shows_a_replaced_answer_in_the_practitioners_time(link, clock):
    assignment = await link.assign_template(DAILY_MOOD)
    await link.submit_answers(assignment, {"mood": 2, "reflection": "First thoughts"})
    clock.advance_time(minutes=5)
    await link.submit_answers(assignment, {"mood": 6})

    html = await export_html(link)

    assert "First thoughts" in html.split("Earlier version, submitted Jan 13, 2027, 10:00 AM EST")[1]


async def test_json_holds_every_message_in_order(chat):
    message_count = BATCH_ROW_COUNT + 1
    acks = [await chat.client_socket.send_message(chat.link, str(number)) for number in range(message_count)]

    assert (await export_json(chat.link))["messages"] == [ack["message"] for ack in acks]


async def test_json_holds_the_pauses_of_an_assignment(link):
    await link.update_assignment(await link.assign_template(DAILY_MOOD, timeOfDay="20:00"), status="paused")

    [assignment] = (await export_json(link))["assignments"]

    assert assignment["pauseIntervals"] == [{"startDate": "2027-01-14", "resumeDate": None}]


async def test_another_clients_data_is_left_out(link, create_link):
    other_link = await create_link()
    await other_link.submit_check_in(need_help="Can we talk?")
    await upload_file(other_link.client, other_link)

    record = await export_json(link)

    assert (record["assignments"], record["responses"], record["files"]) == ([], [], [])


async def test_no_database_connection_is_held_while_files_stream(link, runtime, file_storage):
    await upload_file(link.client, link)
    connection_counts = []
    read_file = file_storage.read_file

    def count_connections_and_read(storage_key):
        connection_counts.append(runtime.engine.pool.checkedout())
        return read_file(storage_key)

    file_storage.read_file = count_connections_and_read

    await export_archive(link)

    assert connection_counts == [0]
