"""The rules that span several fields of a unit or task, checked on the record as it will be."""

from sqlmodel import Session

from yieldband.field_types import MAXIMUM_QUANTITY
from yieldband.master_data.writing import build_field_error
from yieldband.models import Task, Unit


def validate_unit(_session: Session, unit: Unit) -> None:
    if unit.is_weight and unit.mass_unit is None:
        raise build_field_error("mass_unit", "missing", "massUnit is required when isWeight is set")
    if not unit.is_weight and unit.mass_unit is not None:
        raise build_field_error("mass_unit", "weight_unit_required", "massUnit requires isWeight")


def validate_task(session: Session, task: Task) -> None:
    unit = session.get_one(Unit, task.unit_id)
    if task.capture_mode == "weigh" and not unit.is_weight:
        message = "captureMode 'weigh' requires a unit with isWeight"
        raise build_field_error("capture_mode", "weight_unit_required", message)
    if task.container_tare and not unit.is_weight:
        message = "containerTare requires a unit with isWeight"
        raise build_field_error("container_tare", "weight_unit_required", message)
    if (task.minimum_quantity or 0) > (task.maximum_quantity or MAXIMUM_QUANTITY):
        message = "maximumQuantity must not be less than minimumQuantity"
        raise build_field_error("maximum_quantity", "below_minimum", message)
    validate_fixed_quantity(task, unit)


def validate_fixed_quantity(task: Task, unit: Unit) -> None:
    quantity = task.fixed_quantity
    if quantity is None:
        if task.capture_mode == "fixed":
            message = "fixedQuantity is required when captureMode is 'fixed'"
            raise build_field_error("fixed_quantity", "missing", message)
        return
    if quantity != round(quantity, unit.decimals):
        message = f"fixedQuantity must have at most {unit.decimals} decimals, as its unit does"
        raise build_field_error("fixed_quantity", "decimal_max_places", message)
    if not (task.minimum_quantity or 0) <= quantity <= (task.maximum_quantity or MAXIMUM_QUANTITY):
        message = "fixedQuantity must be between minimumQuantity and maximumQuantity"
        raise build_field_error("fixed_quantity", "outside_plausible_range", message)
