from datetime import UTC, date, datetime

import time_machine
from sqlalchemy import select

from duskway.credentials.jobs import purge_expired_credentials
from duskway.credentials.models import Credential
from tests.support.factories import insert_credential, insert_device


async def test_purge_deletes_only_credentials_whose_date_has_begun(session):
    device = await insert_device(session)
    await insert_credential(session, device.id, username="expired", expires_on=date(2030, 1, 1))
    await insert_credential(session, device.id, username="valid", expires_on=date(2030, 1, 2))

    with time_machine.travel(datetime(2030, 1, 1, 23, 0, tzinfo=UTC)):
        await purge_expired_credentials(session)

    assert list(await session.scalars(select(Credential.username))) == ["valid"]
