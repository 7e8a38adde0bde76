from fastapi import APIRouter

from braise.dependencies import DatabaseDep
from braise.errors import DatabaseUnavailableError
from braise.schemas.errors import describe_errors
from braise.schemas.status import Health
from braise.services.maintenance import check_database

router = APIRouter(tags=["health"])


@router.get("/health", responses=describe_errors(DatabaseUnavailableError))
def get_health(db: DatabaseDep) -> Health:
    """Succeeds when PostgreSQL answers a query."""
    check_database(db)
    return Health()
