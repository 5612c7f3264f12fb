from pydantic import Field, HttpUrl, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    # A validation error must not print the password in DATABASE_URL.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    # Sent in the User-Agent header, so limited to printable ASCII.
    weather_contact: str | None = Field(default=None, pattern=r"^[ -~]+$")
    nws_base_url: HttpUrl = HttpUrl("https://api.weather.gov")
    met_norway_base_url: HttpUrl = HttpUrl("https://api.met.no")
    feedback_requests_per_minute: PositiveInt = 30
    weather_requests_per_minute: PositiveInt = 30
