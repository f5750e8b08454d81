from stallwatch.moderation.reports import create_report
from stallwatch.moderation.schemas import ReportCreate
from tests.factories.accounts import create_user


def build_report_body(target, reason="spam"):
    target_type = type(target).__name__.lower()
    return {"targetType": target_type, "targetId": str(target.id), "reason": reason}


async def create_reports(session, target, report_count=1, reason="spam"):
    """Report `target` from `report_count` new accounts, and return them."""
    reporters = [await create_user(session) for _ in range(report_count)]
    request = ReportCreate.model_validate(build_report_body(target, reason))
    await session.refresh(target)
    for reporter in reporters:
        await create_report(session, reporter=reporter, request=request)
    await session.commit()
    return reporters
