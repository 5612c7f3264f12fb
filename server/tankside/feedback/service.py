from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert

from tankside.feedback.models import FeedbackReportRow
from tankside.feedback.schemas import FeedbackReport


def save_report(engine: Engine, report: FeedbackReport) -> None:
    """Commit `report`. If its id is already stored, the stored report and its review are kept."""
    statement = insert(FeedbackReportRow).on_conflict_do_nothing(index_elements=["id"])
    with engine.begin() as connection:
        connection.execute(statement, report.model_dump(by_alias=False))
