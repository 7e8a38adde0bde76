import re
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, ConfigDict, Field

from braise.models import Role
from braise.schemas.base import CamelModel
from braise.schemas.text import SINGLE_LINE_TEXT

CODE_LENGTH = 6
INVALID_EMAIL_MESSAGE = "Enter a valid email address, like name@example.com."


def normalize_email(text: str) -> str:
    """Return the one address in text as lower-case ASCII."""
    try:
        address = validate_email(text, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError(INVALID_EMAIL_MESSAGE) from error
    # In a mail header, "=?" starts an encoded word, which can decode to other addresses or a line break.
    if "=?" in address.local_part:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def _normalize_code(text: str) -> str:
    code = re.sub(r"[ -]", "", text)
    if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
        raise ValueError(f"Enter the {CODE_LENGTH} digits from the email.")
    return code


Email = Annotated[
    str, Field(max_length=254, json_schema_extra={"format": "email"}), SINGLE_LINE_TEXT, AfterValidator(normalize_email)
]
Code = Annotated[
    str,
    Field(max_length=20, description=f"{CODE_LENGTH} digits. Spaces and hyphens are ignored."),
    SINGLE_LINE_TEXT,
    AfterValidator(_normalize_code),
]


class CodeRequestInput(CamelModel):
    email: Email


class VerificationInput(CamelModel):
    email: Email
    code: Code


class ProfileInput(CamelModel):
    display_name: Annotated[str, Field(min_length=2, max_length=40), SINGLE_LINE_TEXT]


class Profile(CamelModel):
    model_config = ConfigDict(from_attributes=True)

    user_id: UUID
    email: str
    display_name: str | None
    role: Role


class SignInResult(CamelModel):
    token: str
    profile: Profile
