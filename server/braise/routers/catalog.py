from fastapi import APIRouter, Request, Response

from braise.catalog.schemas import Catalog
from braise.dependencies import CatalogDep
from braise.schemas.status import CatalogVersion

router = APIRouter(prefix="/catalog", tags=["catalog"])


@router.get("/version")
async def get_catalog_version(catalog: CatalogDep) -> CatalogVersion:
    return CatalogVersion(catalog_version=catalog.version)


@router.get("", response_model=Catalog, responses={304: {"description": "`If-None-Match` holds the current ETag."}})
async def get_catalog(request: Request, catalog: CatalogDep) -> Response:
    headers = {"ETag": catalog.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if catalog.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(catalog.gzip_body, headers=headers, media_type="application/json")
    return Response(catalog.body, headers=headers, media_type="application/json")
