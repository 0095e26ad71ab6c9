"""Every router of the API."""

from yieldband import health
from yieldband.auth import admin_router, phone_router
from yieldband.reports import router as reports_router
from yieldband.sync import router as sync_router
from yieldband.tags import router as tags_router

ROUTERS = [
    health.router,
    phone_router.router,
    sync_router.router,
    tags_router.router,
    admin_router.router,
    reports_router.router,
]
