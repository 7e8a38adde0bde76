"""Converts every exception to the one error body."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from braise import errors
from braise.schemas.errors import ErrorBody, collect_field_errors

logger = logging.getLogger(__name__)

ERROR_TYPES_BY_HTTP_STATUS: dict[int, type[errors.DomainError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.BodyTooLargeError,
}


def build_error_response(error: errors.DomainError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.DomainError)
    async def handle_domain_error(_request: Request, error: errors.DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(errors.InvalidFieldsError(collect_field_errors(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_type = ERROR_TYPES_BY_HTTP_STATUS.get(error.status_code, errors.MalformedRequestError)
        response = build_error_response(error_type())
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        return build_error_response(errors.DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, so Uvicorn logs its traceback.
        return build_error_response(errors.InternalError())
