"""Runs the `midweek` command as an operator does."""

import base64
import os
import secrets
import subprocess
import sys
from pathlib import Path

COMMAND_PATH = Path(sys.executable).with_name("midweek")


def generate_encryption_key():
    return base64.b64encode(secrets.token_bytes(32)).decode()


def run_command(environment, *arguments):
    return subprocess.run([COMMAND_PATH, *arguments], env=os.environ | environment, capture_output=True, text=True)
