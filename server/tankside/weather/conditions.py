from enum import IntEnum


class Condition(IntEnum):
    """WMO present-weather codes, with 0 to 3 for cloud cover. A higher code takes precedence."""

    UNKNOWN = -1
    CLEAR = 0
    MOSTLY_CLEAR = 1
    PARTLY_CLOUDY = 2
    CLOUDY = 3
    SMOKE = 4
    HAZE = 5
    BLOWING_DUST = 7
    FOG = 45
    DRIZZLE = 53
    FREEZING_DRIZZLE = 56
    LIGHT_RAIN = 61
    RAIN = 63
    HEAVY_RAIN = 65
    FREEZING_RAIN = 66
    RAIN_AND_SNOW = 68
    SNOW = 73
    SLEET = 79
    RAIN_SHOWERS = 80
    SNOW_SHOWERS = 85
    HAIL = 89
    THUNDERSTORMS = 95

    @property
    def text(self) -> str:
        return self.name.replace("_", " ").capitalize()
