from io import BytesIO
from uuid import UUID

from xlsxwriter import Workbook

from yieldband.worker_imports.preparation import prepare_import

IMPORTS_PATH = "/admin/imports/workers"


def build_workbook(*sheets, number_format="General"):
    content = BytesIO()
    with Workbook(content) as workbook:
        cell_format = workbook.add_format({"num_format": number_format})
        for rows in sheets:
            sheet = workbook.add_worksheet()
            for row_index, row in enumerate(rows):
                sheet.write_row(row_index, 0, row, cell_format)
    return content.getvalue()


class Importer:
    """Uses the API, and runs each job in the test's own process."""

    def __init__(self, client):
        self.client = client

    def upload(self, content):
        data = content.encode() if isinstance(content, str) else content
        return self.client.post(IMPORTS_PATH, files={"file": ("crew.csv", data)})

    def read(self, summary, **query):
        return self.client.get(f"{IMPORTS_PATH}/{summary['id']}", params=query).json()

    def run_job(self, response):
        summary = response.raise_for_status().json()
        prepare_import(UUID(summary["id"]), summary["revision"])
        return self.read(summary)

    def preview(self, content):
        return self.run_job(self.upload(content))

    def set_options(self, preview, **options):
        return self.client.put(f"{IMPORTS_PATH}/{preview['id']}/options", json=options)

    def commit(self, preview):
        return self.client.post(f"{IMPORTS_PATH}/{preview['id']}/commit")

    def import_file(self, content):
        return self.commit(self.preview(content)).raise_for_status().json()

    def list_workers(self, *fields):
        workers = self.client.get("/admin/workers").json()["items"]
        return [tuple(worker[field] for field in fields) for worker in workers]


def list_outcomes(preview):
    """Return each row's problem code, or else its outcome."""
    return [row["problem"]["code"] if row["problem"] else row["outcome"] for row in preview["rows"]]
