"""The ASGI entry point: `uvicorn yieldband.main:app`. It fails at once on a missing setting."""

from yieldband.application import create_app
from yieldband.logs import configure_logging
from yieldband.settings import get_settings

settings = get_settings()
configure_logging(settings.log_level)
app = create_app(settings.backoffice_directory)
