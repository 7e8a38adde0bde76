from sqlmodel import Session, select

from braise.models import ProfileRecord, SubmissionRecord
from braise.services.access import is_authored_by
from braise.services.event_broker import EventBroker
from braise.services.profiles import lock_profile
from braise.services.sign_in import delete_code
from braise.services.transitions import remove_submission


def delete_account(db: Session, broker: EventBroker, profile: ProfileRecord) -> None:
    """Delete all of an account's data in one transaction. Sessions, reports and photos go by cascade."""
    with db.begin():
        # Sign-in locks the code before the profile; the same order here prevents a deadlock.
        delete_code(db, profile.email)
        lock_profile(db, profile)
        statement = select(SubmissionRecord).where(is_authored_by(profile)).with_for_update(of=SubmissionRecord)
        for submission in db.exec(statement).all():
            remove_submission(db, broker, submission)
        db.delete(profile)
