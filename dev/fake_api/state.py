from dataclasses import dataclass, field
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from starlette.requests import HTTPConnection

from dev.server.store_verifier import DevStoreVerifier
from duskway.aliases.schemas import EmailAlias
from duskway.devices.auth import BearerHeader, DeviceIdHeader, UnauthorizedError
from duskway.subscriptions.verifier import SubscriptionStatus


@dataclass
class FakeSubscriber:
    status: SubscriptionStatus
    aliases: dict[UUID, EmailAlias] = field(default_factory=dict)


@dataclass
class FakeDevice:
    id: UUID
    token: str
    subscriber: FakeSubscriber | None = None


@dataclass
class FakeState:
    devices: dict[str, FakeDevice] = field(default_factory=dict)
    subscribers_by_receipt: dict[str, FakeSubscriber] = field(default_factory=dict)
    store: DevStoreVerifier = field(default_factory=DevStoreVerifier)

    def authenticate_device(self, device_id: str | None, token: str | None) -> FakeDevice:
        device = self.devices.get((device_id or "").lower())
        if device is None or device.token != token:
            raise UnauthorizedError
        return device


def get_state(connection: HTTPConnection) -> FakeState:
    state: FakeState = connection.app.state.fake
    return state


StateDep = Annotated[FakeState, Depends(get_state)]


def get_device(state: StateDep, device_id: DeviceIdHeader, bearer: BearerHeader) -> FakeDevice:
    return state.authenticate_device(device_id, bearer.credentials if bearer else None)


DeviceDep = Annotated[FakeDevice, Depends(get_device)]
