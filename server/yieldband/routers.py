"""Every router of the API."""

from yieldband import health
from yieldband.access import administrator_router, device_router, supervisor_router
from yieldband.audit_log import router as audit_log_router
from yieldband.auth import admin_router, phone_router
from yieldband.companies import router as companies_router
from yieldband.corrections import router as corrections_router
from yieldband.dashboard import router as dashboard_router
from yieldband.hours import router as hours_router
from yieldband.live import router as live_router
from yieldband.mail import router as mail_router
from yieldband.master_data import router as master_data_router
from yieldband.payroll import extra_pay_router, output_router, period_router, terms_router
from yieldband.payroll_exceptions import router as payroll_exceptions_router
from yieldband.provisional_workers import router as provisional_workers_router
from yieldband.rates import router as rates_router
from yieldband.refused_entries import router as refused_entries_router
from yieldband.reports import router as reports_router
from yieldband.sync import router as sync_router
from yieldband.tags import router as tags_router
from yieldband.worker_imports import router as worker_imports_router
from yieldband.workers import cards_router
from yieldband.workers import router as workers_router

ROUTERS = [
    health.router,
    phone_router.router,
    sync_router.router,
    sync_router.upload_router,
    tags_router.router,
    admin_router.router,
    reports_router.router,
    corrections_router.router,
    payroll_exceptions_router.router,
    hours_router.router,
    period_router.router,
    output_router.router,
    terms_router.router,
    extra_pay_router.router,
    master_data_router.router,
    rates_router.router,
    workers_router.router,
    cards_router.router,
    worker_imports_router.router,
    mail_router.router,
    supervisor_router.router,
    administrator_router.router,
    device_router.router,
    dashboard_router.router,
    companies_router.router,
    audit_log_router.router,
    live_router.router,
    provisional_workers_router.router,
    refused_entries_router.router,
]
