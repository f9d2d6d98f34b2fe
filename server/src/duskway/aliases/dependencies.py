from typing import Annotated

from fastapi import Depends

from duskway.aliases.keyring import Keyring
from duskway.database import SessionDep
from duskway.dependencies import SettingsDep
from duskway.devices.auth import DeviceDep
from duskway.subscriptions.models import Subscriber
from duskway.subscriptions.service import get_device_subscriber


async def get_keyring(settings: SettingsDep) -> Keyring:
    return Keyring(settings.encryption_keys, settings.hash_secret)


async def get_subscriber(session: SessionDep, device: DeviceDep) -> Subscriber | None:
    return await get_device_subscriber(session, device.id)


KeyringDep = Annotated[Keyring, Depends(get_keyring)]
SubscriberDep = Annotated[Subscriber | None, Depends(get_subscriber)]
