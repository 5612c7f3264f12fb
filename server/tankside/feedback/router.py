from fastapi import APIRouter

from tankside.database import EngineDependency
from tankside.errors import declare_error_responses
from tankside.feedback.schemas import FeedbackReceipt, FeedbackReport
from tankside.feedback.service import save_report

router = APIRouter()


@router.post(
    "/feedback",
    responses={
        413: {"description": "The body exceeds the size limit"},
        **declare_error_responses(400, 422, 429, 503),
    },
)
def submit_feedback(report: FeedbackReport, engine: EngineDependency) -> FeedbackReceipt:
    """Store a report of a missing precaution. Idempotent by `id`."""
    save_report(engine, report)
    return FeedbackReceipt(id=report.id)
