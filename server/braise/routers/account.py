from fastapi import APIRouter

from braise.dependencies import BrokerDep, CurrentProfile, DatabaseDep
from braise.errors import InvalidFieldsError, UnauthenticatedError
from braise.schemas.accounts import Profile, ProfileInput
from braise.schemas.errors import describe_errors
from braise.services import account_deletion, profiles

router = APIRouter(prefix="/account", tags=["account"], responses=describe_errors(UnauthenticatedError))


@router.get("")
async def get_account(profile: CurrentProfile) -> Profile:
    return Profile.model_validate(profile)


@router.patch("", responses=describe_errors(InvalidFieldsError))
def update_account(body: ProfileInput, profile: CurrentProfile, db: DatabaseDep) -> Profile:
    profiles.set_display_name(db, profile, body.display_name)
    return Profile.model_validate(profile)


@router.delete("", status_code=204)
def delete_account(profile: CurrentProfile, db: DatabaseDep, broker: BrokerDep) -> None:
    """Deletes the profile with its sessions, codes, reports, submissions and photos."""
    account_deletion.delete_account(db, broker, profile)
