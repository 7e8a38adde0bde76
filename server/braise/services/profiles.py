from sqlmodel import Session, select

from braise.errors import NotFoundError, UnauthenticatedError
from braise.models import ProfileRecord, Role


def find_profile(db: Session, email: str) -> ProfileRecord | None:
    return db.exec(select(ProfileRecord).where(ProfileRecord.email == email)).first()


def lock_profile(db: Session, profile: ProfileRecord) -> None:
    """Serialize one account's writes until the caller's transaction ends.

    Raises UnauthenticatedError if the account was deleted after the request was authenticated.
    """
    statement = select(ProfileRecord.user_id).where(ProfileRecord.user_id == profile.user_id).with_for_update()
    if db.exec(statement).first() is None:
        raise UnauthenticatedError


def set_display_name(db: Session, profile: ProfileRecord, display_name: str) -> None:
    with db.begin():
        lock_profile(db, profile)
        profile.display_name = display_name


def set_role(db: Session, email: str, role: Role) -> None:
    with db.begin():
        profile = find_profile(db, email)
        if profile is None:
            raise NotFoundError
        profile.role = role
