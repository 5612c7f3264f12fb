import pytest

from tests.weather.fake_services import WEATHER_URL, build_met_forecast, build_time_step


@pytest.fixture
def request_weather(client, services):
    def request_weather(*time_steps, **options):
        services.nws_point.set_response(404)
        services.met_norway.set_response(json=build_met_forecast(*time_steps, **options))
        return client.get(WEATHER_URL)

    return request_weather


def test_converts_the_forecast_to_us_units(request_weather):
    assert request_weather(build_time_step(wind_speed_of_gust=8)).json() == {
        "windSpeedMph": 8.95,
        "windDirDeg": 243,
        "gustMph": 17.9,
        "tempF": 23,
        "humidityPct": 81.3,
        "conditionCode": 1,
        "conditionText": "Mostly clear",
        "source": "met_norway",
        "validAt": "2026-06-01T15:00:00Z",
        "attribution": (
            "MET Norway, CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/), units converted"
        ),
    }


def test_missing_optional_values_are_null(request_weather):
    time_step = build_time_step(wind_from_direction=None, relative_humidity=None)

    weather = request_weather(time_step).json()

    assert (weather["gustMph"], weather["windDirDeg"], weather["humidityPct"]) == (None, None, None)


def test_a_direction_that_rounds_to_360_is_0(request_weather):
    assert request_weather(build_time_step(wind_from_direction=359.7)).json()["windDirDeg"] == 0


@pytest.mark.parametrize(("hours", "expected_hour"), [([14, 15, 16], 15), ([16, 17], 16)])
def test_selects_the_first_time_step_within_an_hour(request_weather, hours, expected_hour):
    time_steps = [build_time_step(f"2026-06-01T{hour}:00:00Z") for hour in hours]

    assert request_weather(*time_steps).json()["validAt"] == f"2026-06-01T{expected_hour}:00:00Z"


@pytest.mark.parametrize(
    "overrides", [{"wind_speed": None}, {"air_temperature": None}, {"time": "2026-06-01T14:00:00Z"}]
)
def test_returns_502_without_current_wind_and_temperature(request_weather, overrides):
    assert request_weather(build_time_step(**overrides)).status_code == 502


def test_returns_502_for_an_unexpected_unit(request_weather):
    assert request_weather(build_time_step(), wind_speed_unit="knots").status_code == 502


@pytest.mark.parametrize(
    ("symbol_code", "expected_code"),
    [
        ("clearsky_night", 0),
        ("partlycloudy_day", 2),
        ("cloudy", 3),
        ("fog", 45),
        ("lightrain", 61),
        ("rain", 63),
        ("heavyrain", 65),
        ("lightsleet", 68),
        ("heavysnow", 73),
        ("lightrainshowers_polartwilight", 80),
        ("snowshowers_day", 85),
        ("lightssleetshowersandthunder_day", 95),
        ("unlisted", -1),
        (None, -1),
    ],
)
def test_maps_the_symbol_to_a_wmo_code(request_weather, symbol_code, expected_code):
    weather = request_weather(build_time_step(symbol_code=symbol_code)).json()

    assert weather["conditionCode"] == expected_code
