"""The API with CORS for the phone's browser preview, which Metro serves from another port."""

from fastapi.middleware.cors import CORSMiddleware

from yieldband.main import app as production_app

app = CORSMiddleware(
    production_app,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["GET", "POST"],
    allow_headers=["*"],
)
