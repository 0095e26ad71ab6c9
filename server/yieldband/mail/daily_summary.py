"""What the daily summary says."""

from datetime import date
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_datetime
from babel.numbers import format_currency, format_decimal
from sqlmodel import Session, select

from yieldband.access.devices import find_unreported_devices
from yieldband.access.schemas import DeviceDetail
from yieldband.clock import get_start_of_day
from yieldband.field_types import Language
from yieldband.mail.content import Content, Section
from yieldband.mail.texts import get_texts
from yieldband.models import Company, WorkSession
from yieldband.reports.filters import YieldFilters
from yieldband.reports.labels import get_labels
from yieldband.reports.schemas import YieldReport, YieldTotals
from yieldband.reports.totals import build_report

LOCALE_BY_LANGUAGE: dict[Language, str] = {"en": "en_GB", "es": "es_CL", "pt": "pt_BR"}


def find_unsynced_devices(session: Session, company: Company, day: date) -> list[DeviceDetail]:
    """Early in the morning every phone is overdue, so leave out those that completed `day`."""
    statement = select(WorkSession.device_id).where(
        WorkSession.company_id == company.id, WorkSession.date == day, WorkSession.status == "open"
    )
    open_device_ids = set(session.exec(statement))
    day_start = get_start_of_day(day, company.time_zone)
    return [
        device
        for device in find_unreported_devices(session, company)
        if device.pending_count
        or device.id in open_device_ids
        or device.last_contact_at < day_start
    ]


class DailySummary:
    def __init__(self, session: Session, company: Company, day: date, language: Language) -> None:
        self.session = session
        self.company = company
        self.day = day
        self.locale = LOCALE_BY_LANGUAGE[language]
        self.texts = get_labels(language) | get_texts(language)
        filters = YieldFilters(date_from=day, date_to=day)
        self.report: YieldReport = build_report(session, company.id, filters, "task")

    def format_amounts(self, totals: YieldTotals) -> list[str]:
        return [
            format_currency(
                total["amount"], total["currency"], locale=self.locale, decimal_quantization=False
            )
            for total in totals["amounts"]
        ]

    def format_quantities(self, totals: YieldTotals) -> list[str]:
        unit_names = {str(unit.id): unit.name for unit in self.report.units}
        return [
            f"{self.format_number(total['quantity'])} {unit_names[total['unit_id']]}"
            for total in totals["quantities"]
        ]

    def format_number(self, number: object) -> str:
        return format_decimal(str(number), locale=self.locale)

    def list_totals(self) -> list[tuple[str, str]]:
        totals = self.report.totals
        if totals["entry_count"] == 0:
            return []
        return [
            *((self.texts["amount"], text) for text in self.format_amounts(totals)),
            *((self.texts["yield"], text) for text in self.format_quantities(totals)),
            (self.texts["entry_count"], self.format_number(totals["entry_count"])),
        ]

    def list_tasks(self) -> list[tuple[str, str]]:
        return [
            (
                str(task["name"]),
                " · ".join(self.format_quantities(task) + self.format_amounts(task)),
            )
            for task in self.report.groups
            if task["entry_count"]
        ]

    def list_unpriced_tasks(self) -> list[tuple[str, str]]:
        return [
            (str(task["name"]), self.format_number(task["unpriced_entry_count"]))
            for task in self.report.groups
            if task["unpriced_entry_count"]
        ]

    def list_unsynced_devices(self) -> list[tuple[str, str]]:
        rows = []
        for device in find_unsynced_devices(self.session, self.company, self.day):
            time_zone = ZoneInfo(self.company.time_zone)
            time = format_datetime(device.last_contact_at, "d MMM HH:mm", time_zone, self.locale)
            parts = [self.texts["last_contact"].format(time=time)]
            if device.pending_count:
                count = self.format_number(device.pending_count)
                parts.append(self.texts["pending"].format(count=count))
            rows.append((f"{device.supervisor_name} ({device.short_id})", " · ".join(parts)))
        return rows

    def build_content(self) -> Content:
        texts = self.texts
        values = {"company": self.company.name, "date": format_date(self.day, "long", self.locale)}
        sections = [
            Section(texts["totals"], self.list_totals()),
            Section(texts["tasks"], self.list_tasks()),
            Section(texts["unpriced"], self.list_unpriced_tasks(), is_warning=True),
            Section(texts["devices"], self.list_unsynced_devices(), is_warning=True),
        ]
        body_key = "summary_body" if self.report.totals["entry_count"] else "summary_empty"
        return Content(
            subject=texts["summary_subject"].format(**values),
            body=texts[body_key].format(**values),
            action=texts["summary_action"],
            path=f"/yield?dateFrom={self.day}&dateTo={self.day}",
            note=texts["summary_note"],
            sections=[section for section in sections if section.rows],
        )
