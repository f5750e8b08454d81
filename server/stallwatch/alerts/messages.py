"""The text of events and pushes, in each language of the app."""

from dataclasses import dataclass

from stallwatch.accounts.models import Locale
from stallwatch.alerts.models import AlertEventKind
from stallwatch.market.match_queue import ListingCandidate
from stallwatch.market.models import Listing


@dataclass(frozen=True)
class Messages:
    """Templates for `str.format`."""

    discount: str
    recruit_body: str
    comment_title: str
    join_request_title: str
    join_accepted_title: str
    join_declined_title: str
    batch_titles: dict[AlertEventKind, str]
    batch_body: str


MESSAGES = {
    Locale.EN: Messages(
        discount="{percent}% under the usual price",
        recruit_body="New recruitment · {purpose}",
        comment_title="New comment on “{post_title}”",
        join_request_title="{name} asked to join",
        join_accepted_title="Your join request was accepted",
        join_declined_title="Your join request was declined",
        batch_titles={
            AlertEventKind.LISTING: "{count} new listings for “{keyword}”",
            AlertEventKind.OUTFIT: "{count} new listings for “{keyword}”",
            AlertEventKind.PARTY: "{count} new recruitments for “{keyword}”",
            AlertEventKind.MEGAPHONE: "{count} new megaphone messages for “{keyword}”",
        },
        batch_body="Latest: {title} · {body}",
    ),
    Locale.KO: Messages(
        discount="평소보다 {percent}% 저렴",
        recruit_body="새 모집 · {purpose}",
        comment_title="“{post_title}” 글에 새 댓글이 달렸어요",
        join_request_title="{name}님이 참가를 신청했어요",
        join_accepted_title="참가 신청이 수락됐어요",
        join_declined_title="참가 신청이 거절됐어요",
        batch_titles={
            AlertEventKind.LISTING: "“{keyword}” 새 매물 {count}건",
            AlertEventKind.OUTFIT: "“{keyword}” 새 매물 {count}건",
            AlertEventKind.PARTY: "“{keyword}” 새 모집 {count}건",
            AlertEventKind.MEGAPHONE: "“{keyword}” 새 확성기 메시지 {count}건",
        },
        batch_body="최근: {title} · {body}",
    ),
}


def format_listing_title(listing: Listing) -> str:
    """Return a name such as "+7 Katana [4]"."""
    refine = f"+{listing.refine} " if listing.refine else ""
    slots = f" [{listing.slots}]" if listing.slots else ""
    return f"{refine}{listing.item_name}{slots}"


def format_listing_body(candidate: ListingCandidate, locale: Locale) -> str:
    """Return the price, the map if it is known, and the discount if there is one."""
    parts = [f"{candidate.listing.price:,} z"]
    if candidate.listing.map:
        parts.append(candidate.listing.map)
    if (candidate.discount_percent or 0) > 0:
        parts.append(MESSAGES[locale].discount.format(percent=candidate.discount_percent))
    return " · ".join(parts)
