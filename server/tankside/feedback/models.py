from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from tankside.database import Base


class FeedbackReportRow(Base):
    __tablename__ = "feedback_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # No foreign key: a report may name a custom product or one that has left the catalog.
    product_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    product_names: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    text: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    received_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), server_default=func.now()
    )
    status: Mapped[str] = mapped_column(Text, server_default="open")
    review_note: Mapped[str | None] = mapped_column(Text)
