import pytest

from tests.weather.fake_services import WEATHER_URL, build_grid, build_layer, build_speed_layer


@pytest.fixture
def fetch_weather(client, services):
    def fetch_weather(**layers):
        services.nws_grid.set_response(json=build_grid(**layers))
        return client.get(WEATHER_URL).json()

    return fetch_weather


def test_converts_the_grid_to_us_units(fetch_weather):
    assert fetch_weather() == {
        "windSpeedMph": 10,
        "windDirDeg": 160,
        "gustMph": 15,
        "tempF": 68,
        "humidityPct": 55,
        "conditionCode": 2,
        "conditionText": "Partly cloudy",
        "source": "nws",
        "validAt": "2026-06-01T15:00:00Z",
        "attribution": "US National Weather Service",
    }


def test_selects_the_interval_that_contains_the_current_time(fetch_weather):
    values = [
        {"validTime": "2026-05-31T08:00:00+00:00/PT2H", "value": 0},
        {"validTime": "2026-05-31T10:00:00+00:00/P1DT6H", "value": 10},
        {"validTime": "2026-06-01T16:00:00+00:00/P1D", "value": 20},
    ]

    assert fetch_weather(temperature={"uom": "wmoUnit:degC", "values": values})["tempF"] == 50


@pytest.mark.parametrize("layer", [build_speed_layer(None), {"values": []}])
def test_a_missing_gust_is_null(fetch_weather, layer):
    weather = fetch_weather(windGust=layer)

    assert (weather["source"], weather["gustMph"]) == ("nws", None)


def test_calm_wind_has_no_direction(fetch_weather):
    weather = fetch_weather(windSpeed=build_speed_layer(0))

    assert (weather["windSpeedMph"], weather["windDirDeg"]) == (0, None)


@pytest.mark.parametrize(
    "layers",
    [
        {"windSpeed": build_speed_layer(None)},
        {"windSpeed": build_speed_layer(-1)},
        {"windSpeed": build_speed_layer("NaN")},
        {"windSpeed": build_layer("wmoUnit:m_s-1", 5)},
        {"windDirection": build_layer("wmoUnit:degree_(angle)", "Infinity")},
        {"temperature": {"values": []}},
        {"temperature": build_layer("wmoUnit:degC", 9999)},
        {"temperature": {"uom": "wmoUnit:degC", "values": [{"validTime": "now", "value": 1}]}},
    ],
)
def test_an_unusable_grid_falls_back_to_met_norway(fetch_weather, layers):
    assert fetch_weather(**layers)["source"] == "met_norway"


@pytest.mark.parametrize(
    ("sky_cover_pct", "expected_text"),
    [(0, "Clear"), (30, "Mostly clear"), (71, "Partly cloudy"), (100, "Cloudy"), (None, "Unknown")],
)
def test_sky_cover_sets_the_condition_in_dry_weather(fetch_weather, sky_cover_pct, expected_text):
    weather = fetch_weather(skyCover=build_layer("wmoUnit:percent", sky_cover_pct))

    assert weather["conditionText"] == expected_text


@pytest.mark.parametrize(
    ("phenomena", "expected_code"),
    [
        ([("slight_chance", "rain", "light")], 2),
        ([("definite", "rain", "light")], 61),
        ([("definite", "rain", None)], 63),
        ([("likely", "rain_showers", "light"), ("isolated", "thunderstorms", None)], 80),
        ([("areas", "fog", None), ("likely", "thunderstorms", None)], 95),
    ],
)
def test_the_most_severe_probable_phenomenon_sets_the_condition(
    fetch_weather, phenomena, expected_code
):
    value = [
        {"coverage": coverage, "weather": name, "intensity": intensity}
        for coverage, name, intensity in phenomena
    ]

    assert fetch_weather(weather=build_layer(None, value))["conditionCode"] == expected_code
