"""Sign-in without email."""

from fastapi import Request

from braise.dependencies import DatabaseDep, SettingsDep
from braise.errors import NotFoundError
from braise.models import ProfileRecord, Role
from braise.schemas.accounts import Email, Profile, SignInResult
from braise.schemas.base import CamelModel
from braise.services.profiles import find_profile
from braise.services.sessions import start_session
from dev.server.routing import create_dev_router

router = create_dev_router()


class ConsoleMailer:
    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    def send_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code} (valid for {lifetime_minutes} minutes)", flush=True)


class AccountInput(CamelModel):
    email: Email
    display_name: str | None = None
    role: Role = Role.USER


@router.get("/codes/{email}")
def get_last_code(email: Email, request: Request) -> dict[str, str]:
    code = request.app.state.mailer.codes_by_email.get(email)
    if code is None:
        raise NotFoundError
    return {"code": code}


@router.post("/accounts")
def sign_in_account(body: AccountInput, db: DatabaseDep, settings: SettingsDep) -> SignInResult:
    """Starts a session for `email`. A missing account is created with `displayName` and `role`."""
    with db.begin():
        profile = find_profile(db, body.email) or ProfileRecord(**body.model_dump(by_alias=False))
        return SignInResult(token=start_session(db, settings, profile), profile=Profile.model_validate(profile))
