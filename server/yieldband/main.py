"""The ASGI entry point: `uvicorn yieldband.main:app`. It fails at once on a missing setting."""

import gc

from yieldband.application import create_app
from yieldband.logs import configure_logging
from yieldband.settings import get_settings

settings = get_settings()
configure_logging(settings.log_level)
app = create_app(settings.backoffice_directory)

# An upload allocates thousands of short-lived objects. With the defaults, each one would trigger
# several collections, some of which also scan everything that was imported.
gc.freeze()
gc.set_threshold(50_000)
