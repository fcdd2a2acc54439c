"""The authentication routes, called as the apps call them."""

from dataclasses import dataclass

import httpx
import pyotp

from tests.support.accounts import PASSWORD
from tests.support.stand_ins import FakeClock, RecordingMailer

EMAIL = "dana@example.com"
NEW_PASSWORD = "seven herons in a kayak"
WRONG_PASSWORD = "not the right password"
# No TOTP code or emailed code has five digits, so this one is wrong in every run.
WRONG_CODE = "12345"


@dataclass(frozen=True)
class AuthFlows:
    http_client: httpx.AsyncClient
    mailer: RecordingMailer
    clock: FakeClock

    def get_totp_code(self, totp_uri):
        return pyotp.parse_uri(totp_uri).at(self.clock.get_current_time())

    async def sign_up(self, email=EMAIL, password=PASSWORD, role="practitioner"):
        return await self.http_client.post("/auth/signup", json={"email": email, "password": password, "role": role})

    async def log_in(self, email=EMAIL, password=PASSWORD, role="practitioner"):
        return await self.http_client.post("/auth/login", json={"email": email, "password": password, "role": role})

    async def answer_challenge(self, path, challenge_response, **fields):
        """Post `fields` to `path` with the challenge token that `challenge_response` holds."""
        challenge_token = challenge_response.json()["challengeToken"]
        return await self.http_client.post(path, json={"challengeToken": challenge_token, **fields})

    async def verify_email(self, challenge_response, code=None):
        code = code or self.mailer.get_last_code()
        return await self.answer_challenge("/auth/email/verify", challenge_response, code=code)

    async def send_mfa_code(self, challenge_response, code, **fields):
        return await self.answer_challenge("/auth/mfa", challenge_response, code=code, **fields)

    async def enroll_practitioner(self, email=EMAIL, password=PASSWORD):
        """Complete a sign-up, and return the reply of /auth/mfa."""
        enrollment = await self.verify_email(await self.sign_up(email, password))
        response = await self.send_mfa_code(enrollment, self.get_totp_code(enrollment.json()["totpUri"]))
        return response.json()

    async def sign_in(self, practitioner, **fields):
        """Start another auth session of an `Actor`, and return the reply of /auth/mfa."""
        response = await self.send_mfa_code(
            await self.log_in(practitioner.email), practitioner.get_totp_code(), **fields
        )
        return response.json()

    async def refresh_tokens(self, tokens):
        return await self.http_client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    async def get_profile(self, tokens):
        return await self.http_client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    async def request_password_reset(self, email=EMAIL, role="practitioner"):
        return await self.http_client.post("/auth/password/forgot", json={"email": email, "role": role})

    async def reset_password(self, challenge_response, *, code=None, second_factor_code=None, password=NEW_PASSWORD):
        return await self.answer_challenge(
            "/auth/password/reset",
            challenge_response,
            code=code or self.mailer.get_last_code(),
            secondFactorCode=second_factor_code,
            newPassword=password,
        )
