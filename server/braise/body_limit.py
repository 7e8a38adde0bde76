from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from braise.error_handlers import build_error_response
from braise.errors import BodyTooLargeError

MAX_BODY_BYTES = 3 * 1024 * 1024


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Answers an excessive Content-Length with the error body; the base class answers it in plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and int(Headers(scope=scope).get("content-length", 0)) > self.max_body_size:
            await build_error_response(BodyTooLargeError())(scope, receive, send)
        else:
            await super().__call__(scope, receive, send)
