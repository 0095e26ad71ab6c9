"""Core tables: reports select single columns and aggregates, never whole models."""

from sqlalchemy import FromClause
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel

from yieldband import models


def get_table(model: type[SQLModel]) -> FromClause:
    return class_mapper(model).local_table


administrator = get_table(models.Administrator)
contractor = get_table(models.Contractor)
correction = get_table(models.Correction)
correction_item = get_table(models.CorrectionItem)
cost_center = get_table(models.CostCenter)
entry = get_table(models.YieldEntry)
entry_version = get_table(models.YieldEntryVersion)
field = get_table(models.FarmField)
rate = get_table(models.Rate)
summary = get_table(models.YieldSummary)
supervisor = get_table(models.Supervisor)
task = get_table(models.Task)
unit = get_table(models.Unit)
work_session = get_table(models.WorkSession)
worker = get_table(models.Worker)
