"""Lets the fake API delay requests, fail them or answer 401."""

from collections.abc import Awaitable, Callable
from typing import Literal

from anyio import sleep
from fastapi import FastAPI, Request, Response
from pydantic import Field, PositiveInt

from braise.error_handlers import build_error_response
from braise.errors import DatabaseUnavailableError, DomainError, InternalError, UnauthenticatedError
from braise.schemas.base import CamelModel
from dev.server.routing import create_dev_router

ERRORS_BY_STATUS: dict[int, DomainError] = {
    401: UnauthenticatedError(),
    500: InternalError(),
    503: DatabaseUnavailableError(),
}

router = create_dev_router()


class Fault(CamelModel, extra="forbid"):
    delay_ms: int = Field(default=0, ge=0, le=120_000)
    status: Literal[401, 500, 503] | None = None
    path_prefix: str = "/"
    request_count: PositiveInt | None = Field(default=None, description="Null affects requests until it is cleared.")

    def claim_request(self, path: str) -> bool:
        """Return whether the fault applies to a request for path, and count that request if it does."""
        if self.request_count == 0 or path.startswith("/dev/") or not path.startswith(self.path_prefix):
            return False
        if self.request_count is not None:
            self.request_count -= 1
        return True


@router.put("/fault", status_code=204)
async def set_fault(fault: Fault, request: Request) -> None:
    request.app.state.fault = fault


@router.delete("/fault", status_code=204)
async def clear_fault(request: Request) -> None:
    request.app.state.fault = Fault()


def add_fault_injection(app: FastAPI) -> None:
    app.state.fault = Fault()
    app.include_router(router)
    app.middleware("http")(_apply_fault)


async def _apply_fault(request: Request, call_next: Callable[[Request], Awaitable[Response]]) -> Response:
    fault: Fault = request.app.state.fault
    if fault.claim_request(request.url.path):
        await sleep(fault.delay_ms / 1000)
        if fault.status:
            return build_error_response(ERRORS_BY_STATUS[fault.status])
    return await call_next(request)
