from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request

from braise.errors import NotFoundError


def create_dev_router() -> APIRouter:
    """Return a router for loopback clients only, because `npm run dev` listens on every interface."""
    return APIRouter(prefix="/dev", tags=["dev"], dependencies=[Depends(_require_loopback_client)])


async def _require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError
