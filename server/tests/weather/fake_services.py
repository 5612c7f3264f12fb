"""Documents in the shape of the two weather services, and a transport that serves them."""

import asyncio

import httpx2

WEATHER_URL = "/weather?lat=41.587654&lon=-93.624321"


def build_layer(unit, value):
    """Return a layer that has `value` from 2026-06-01 15:00 to 16:00 UTC."""
    return {
        "uom": unit,
        "values": [{"validTime": "2026-06-01T15:00:00+00:00/PT1H", "value": value}],
    }


def build_speed_layer(speed_kmh):
    return build_layer("wmoUnit:km_h-1", speed_kmh)


def build_grid(**overrides):
    layers = {
        "temperature": build_layer("wmoUnit:degC", 20),
        "windSpeed": build_speed_layer(16.09344),
        "windGust": build_speed_layer(24.14016),
        "windDirection": build_layer("wmoUnit:degree_(angle)", 160),
        "relativeHumidity": build_layer("wmoUnit:percent", 55),
        "skyCover": build_layer("wmoUnit:percent", 50),
        "weather": build_layer(None, [{"coverage": None, "weather": None, "intensity": None}]),
    }
    return {"properties": layers | overrides}


def build_time_step(time="2026-06-01T15:00:00Z", symbol_code="fair_day", **overrides):
    """An override of None omits the key, as MET Norway does for a missing value."""
    values = {
        "air_temperature": -5,
        "relative_humidity": 81.3,
        "wind_from_direction": 242.6,
        "wind_speed": 4,
    } | overrides
    details = {key: value for key, value in values.items() if value is not None}
    data = {"instant": {"details": details}}
    if symbol_code is not None:
        data["next_1_hours"] = {"summary": {"symbol_code": symbol_code}}
    return {"time": time, "data": data}


def build_met_forecast(*time_steps, wind_speed_unit="m/s"):
    units = {"air_temperature": "celsius", "wind_speed": wind_speed_unit}
    return {"properties": {"meta": {"units": units}, "timeseries": time_steps}}


class FakeEndpoint:
    def __init__(self, document):
        self.requests = []
        self.delay_seconds = 0
        self.error = None
        self.set_response(json=document)

    def set_response(self, status_code=200, **response_arguments):
        self._response_arguments = {"status_code": status_code, **response_arguments}

    async def handle_request(self, request):
        self.requests.append(request)
        await asyncio.sleep(self.delay_seconds)
        if self.error:
            raise self.error
        return httpx2.Response(**self._response_arguments)


class FakeWeatherServices(httpx2.AsyncBaseTransport):
    def __init__(self):
        self.nws_point = FakeEndpoint({"properties": {"gridId": "DMX", "gridX": 73, "gridY": 49}})
        self.nws_grid = FakeEndpoint(build_grid())
        self.met_norway = FakeEndpoint(build_met_forecast(build_time_step()))

    async def handle_async_request(self, request):
        endpoints = {
            "points": self.nws_point,
            "gridpoints": self.nws_grid,
            "weatherapi": self.met_norway,
        }
        return await endpoints[request.url.path.split("/")[1]].handle_request(request)
