"""The ASGI entry point: `uvicorn yieldband.main:app`. It fails at once on a missing setting."""

from yieldband.application import create_app
from yieldband.settings import get_settings

app = create_app(get_settings().backoffice_directory)
