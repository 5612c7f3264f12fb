from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from tankside.database import EngineDependency
from tankside.errors import declare_error_responses

router = APIRouter()


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health", responses=declare_error_responses(503))
def get_health(engine: EngineDependency) -> Health:
    """Answer 200 when this worker can query the database."""
    with engine.connect() as connection:
        connection.execute(select(1))
    return Health(status="ok")
