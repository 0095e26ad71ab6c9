"""What a message says, before it is rendered as text and HTML."""

from dataclasses import dataclass, field

from yieldband.mail.links import build_token
from yieldband.mail.texts import get_texts
from yieldband.models import Administrator, Company, MailMessage


@dataclass(frozen=True)
class Section:
    title: str
    rows: list[tuple[str, str]]
    is_warning: bool = False


@dataclass(frozen=True)
class Content:
    subject: str
    body: str
    action: str
    path: str
    note: str
    sections: list[Section] = field(default_factory=list)


def build_link_content(
    message: MailMessage, administrator: Administrator, company: Company
) -> Content:
    """An invitation and a password reset differ only in their texts."""
    texts = get_texts(message.language)
    values = {"name": administrator.name, "company": company.name}
    return Content(
        subject=texts[f"{message.kind}_subject"].format(**values),
        body=texts[f"{message.kind}_body"].format(**values),
        action=texts[f"{message.kind}_action"],
        # A browser never sends the fragment, so the token reaches no access log.
        path=f"/choose-password#{build_token(message, administrator)}",
        note=texts[f"{message.kind}_note"],
    )
