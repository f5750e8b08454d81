from itertools import count

from stallwatch.accounts.models import User
from stallwatch.accounts.tokens import issue_token
from stallwatch.normalization import normalize_text

_user_numbers = count(1)


async def create_user(session, **overrides):
    number = next(_user_numbers)
    values = {"auth_subject": f"user{number}@example.com", "nickname": f"User{number}"} | overrides
    user = User(normalized_nickname=normalize_text(values["nickname"]), **values)
    session.add(user)
    await session.commit()
    return user


async def create_authorization_headers(session, user, settings):
    token = await issue_token(session, user=user, settings=settings)
    await session.commit()
    return {"Authorization": f"Bearer {token}"}
