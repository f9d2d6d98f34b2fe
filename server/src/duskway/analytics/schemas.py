from enum import StrEnum, auto

from pydantic import Field

from duskway.schemas import ApiModel

MAX_EVENT_COUNT = 10_000
MAX_REPORT_LENGTH = 16_000


class AnalyticsEvent(StrEnum):
    APP_OPENED = auto()
    CONNECT_SUCCEEDED = auto()
    CONNECT_FAILED = auto()
    LOCATION_CHANGED = auto()
    PAYWALL_VIEWED = auto()
    PURCHASE_COMPLETED = auto()
    ALIAS_CREATED = auto()


class EventCount(ApiModel):
    event: AnalyticsEvent
    count: int = Field(ge=1, le=MAX_EVENT_COUNT)


class EventCounts(ApiModel):
    counts: list[EventCount] = Field(min_length=1, max_length=len(AnalyticsEvent))


class CrashUpload(ApiModel):
    platform: str = Field(pattern=r"^[a-z]{1,16}$", examples=["ios", "android"])
    app_version: str = Field(pattern=r"^[0-9]{1,4}\.[0-9]{1,4}\.[0-9]{1,4}$")
    report: str = Field(
        min_length=1, max_length=MAX_REPORT_LENGTH, description="The error and its stack trace."
    )
