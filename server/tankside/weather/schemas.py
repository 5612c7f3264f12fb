from pydantic import AwareDatetime, Field

from tankside.schemas import CamelCaseModel


class Weather(CamelCaseModel):
    """A forecast for one location and hour. Wind is at 10 m above the ground."""

    wind_speed_mph: float = Field(ge=0, le=200)
    wind_dir_deg: int | None = Field(
        ge=0, le=359, description="The direction that the wind comes from; null if calm or unknown."
    )
    gust_mph: float | None = Field(ge=0, le=250)
    temp_f: float = Field(ge=-76, le=140)
    humidity_pct: float | None = Field(ge=0, le=100)
    condition_code: int = Field(description="WMO weather code; -1 if unknown.")
    condition_text: str
    source: str = Field(description="The provider's identifier, such as `nws` or `met_norway`.")
    valid_at: AwareDatetime = Field(description="The start of the forecast hour.")
    attribution: str = Field(description="The credit to display with the values.")
