"""Every table. Importing this package completes `SQLModel.metadata`."""

from yieldband.models.accounts import (
    Administrator,
    AdministratorSession,
    Company,
    Device,
    SignInAttempt,
    Supervisor,
)
from yieldband.models.audit import AuditAction, AuditLog, TagLink
from yieldband.models.base import CompanyRecord, MasterRecord
from yieldband.models.corrections import (
    Correction,
    CorrectionItem,
    DeviceClockOffset,
    PayrollExceptionAcceptance,
)
from yieldband.models.hours import ClockEvent, HoursCorrection, Shift
from yieldband.models.imports import ImportStatus, RowOutcome, WorkerImport, WorkerImportRow
from yieldband.models.mail import MailKind, MailMessage
from yieldband.models.master_data import (
    Contractor,
    ContractorAssignment,
    CostCenter,
    FarmField,
    Rate,
    Task,
    Unit,
    Worker,
)
from yieldband.models.payroll import (
    Commission,
    ExtraPay,
    PayInputChange,
    PayPeriod,
    StoredPayLine,
    WageRule,
    WorkedTime,
)
from yieldband.models.refusals import ReferenceMapping, RefusedEntry
from yieldband.models.work import WorkSession, YieldEntry, YieldEntryVersion, YieldSummary

__all__ = [
    "Administrator",
    "AdministratorSession",
    "AuditAction",
    "AuditLog",
    "ClockEvent",
    "Commission",
    "Company",
    "CompanyRecord",
    "Contractor",
    "ContractorAssignment",
    "Correction",
    "CorrectionItem",
    "CostCenter",
    "Device",
    "DeviceClockOffset",
    "ExtraPay",
    "FarmField",
    "HoursCorrection",
    "ImportStatus",
    "MailKind",
    "MailMessage",
    "MasterRecord",
    "PayInputChange",
    "PayPeriod",
    "PayrollExceptionAcceptance",
    "Rate",
    "ReferenceMapping",
    "RefusedEntry",
    "RowOutcome",
    "Shift",
    "SignInAttempt",
    "StoredPayLine",
    "Supervisor",
    "TagLink",
    "Task",
    "Unit",
    "WageRule",
    "WorkSession",
    "WorkedTime",
    "Worker",
    "WorkerImport",
    "WorkerImportRow",
    "YieldEntry",
    "YieldEntryVersion",
    "YieldSummary",
]
