from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import AuthToken, Device
from stallwatch.accounts.schemas import DeviceRegistration
from stallwatch.clock import get_current_time
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit

DEVICE_REGISTRATIONS = RateLimit("device_registrations", max_hits=120, window=timedelta(minutes=1))


async def save_device(
    session: AsyncSession, *, auth_token: AuthToken, registration: DeviceRegistration
) -> Device:
    """Give the push token to the caller, whoever registered it before."""
    await enforce_rate_limit(session, DEVICE_REGISTRATIONS, subject=auth_token.user_id)
    # One sign-in is one phone, so a rotated push token replaces the previous one.
    await session.execute(
        delete(Device).where(
            Device.auth_token_id == auth_token.id, Device.push_token != registration.push_token
        )
    )
    values = {
        "user_id": auth_token.user_id,
        "auth_token_id": auth_token.id,
        "platform": registration.platform,
        "updated_at": get_current_time(),
    }
    result = await session.scalars(
        insert(Device)
        .values(push_token=registration.push_token, **values)
        .on_conflict_do_update(index_elements=[Device.push_token], set_=values)
        .returning(Device)
    )
    return result.one()
