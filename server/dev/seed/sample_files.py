"""The files that the seeded conversations share, drawn in code."""

import math
import struct
import zlib
from dataclasses import dataclass
from functools import cache

IMAGE_WIDTH = 480
IMAGE_HEIGHT = 360

Color = tuple[int, int, int]


@dataclass(frozen=True)
class SampleFile:
    name: str
    content: bytes


@cache
def create_sample_files() -> dict[str, SampleFile]:
    return {
        "morning-walk": SampleFile("Morning walk.png", _create_landscape_png()),
        "paced-breathing": _create_pdf_file(
            "Paced breathing",
            "1. Sit with both feet on the floor.",
            "2. Breathe in through your nose for a count of four.",
            "3. Breathe out slowly for a count of six.",
            "4. Keep going for two minutes.",
        ),
        "meeting-notes": _create_pdf_file(
            "Meeting notes",
            "The migration finished a week early.",
            "Support tickets are down by a third.",
            "Ask: one more person for the spring release.",
        ),
        "wind-down-plan": _create_pdf_file(
            "Wind-down plan",
            "10:00 PM  Write tomorrow's list and close the laptop.",
            "10:30 PM  Shower, lights low, a paper book.",
            "7:30 AM  Get up, however the night went.",
        ),
    }


def _create_pdf_file(title: str, *lines: str) -> SampleFile:
    text_operators = " ".join(f"0 -32 Td ({line}) Tj" for line in lines)
    page_content = f"BT /F1 30 Tf 60 710 Td ({title}) Tj /F1 18 Tf 0 -16 Td {text_operators} ET"
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources <</Font <</F1 5 0 R>> >> >>",
        f"<< /Length {len(page_content)} >>\nstream\n{page_content}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    ]
    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for object_number, pdf_object in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{object_number} 0 obj\n{pdf_object}\nendobj\n"
    trailer = f"trailer\n<< /Size {len(objects) + 1} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return SampleFile(f"{title}.pdf", (body + cross_references + trailer).encode("ascii"))


def _create_landscape_png() -> bytes:
    rows = b"".join(
        b"\0" + b"".join(bytes(_get_landscape_color(x, y)) for x in range(IMAGE_WIDTH)) for y in range(IMAGE_HEIGHT)
    )
    header = struct.pack(">IIBBBBB", IMAGE_WIDTH, IMAGE_HEIGHT, 8, 2, 0, 0, 0)
    chunks = [b"IHDR" + header, b"IDAT" + zlib.compress(rows), b"IEND"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk)) for chunk in chunks
    )


def _get_landscape_color(x: int, y: int) -> Color:
    if y > 260:
        return 110 - (y - 260) // 2, 150 - (y - 260) // 2, 175 - (y - 260) // 3
    if y > 235 + 16 * math.sin(x / 55 + 2):
        return 46, 84, 88
    if y > 200 + 24 * math.sin(x / 85):
        return 104, 130, 146
    if math.dist((x, y), (330, 150)) < 36:
        return 255, 240, 200
    return 150 + y * 100 // 260, 190 + y * 20 // 260, 225 - y * 70 // 260
