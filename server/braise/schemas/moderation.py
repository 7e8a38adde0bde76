from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from braise.schemas.base import CamelModel
from braise.schemas.pagination import Page
from braise.schemas.submission_input import Revision
from braise.schemas.submissions import Submission
from braise.schemas.text import MULTILINE_TEXT

Reason = Annotated[str, Field(min_length=1, max_length=500), MULTILINE_TEXT]


class ApprovalInput(CamelModel):
    revision: Revision


class RejectionInput(CamelModel):
    revision: Revision
    reason: Reason


class ReasonInput(CamelModel):
    reason: Reason


class Report(CamelModel):
    id: UUID
    reason: str
    created_at: datetime
    submission: Submission


class ReportPage(Page[Report]):
    pass
