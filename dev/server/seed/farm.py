"""The demo farm. Its people and tax ids are made up."""

from dataclasses import dataclass
from decimal import Decimal

COMPANY_NAME = "Fundo Los Aromos"
ADMINISTRATOR_NAME = "Carla Muñoz"
SECOND_ADMINISTRATOR_NAME = "Andrés Vidal"
DAY_COUNT = 21

FIRST_NAMES = (
    *("Rosa", "Mateo", "Lucía", "Diego", "Amara", "Javier", "Camila", "Pedro", "Noemí", "Tomás"),
    *("Isabel", "Wilson", "Paula", "Nelson", "Marisol", "Jean", "Teresa", "Óscar", "Yolanda"),
    *("Hugo", "Daniela", "Ramón", "Fabiola", "Iván", "Gloria", "Edwin", "Sofía", "Luis", "Ana"),
)
LAST_NAMES = (
    *("Quispe", "Rojas", "Tapia", "Huanca", "Nwosu", "Mamani", "Contreras", "Sepúlveda", "Pérez"),
    *("Araya", "Condori", "Baptiste", "Fuentes", "Núñez", "Carrasco", "Flores", "Oliveira"),
    *("Valenzuela", "Choque", "Espinoza", "Gutiérrez", "Pierre", "Bravo", "Millán", "Salazar"),
    *("Cáceres", "Orellana", "Vergara", "Llanos", "Figueroa", "Zúñiga"),
)

FIELD_NAME_BY_CODE = {
    "CH-01": "North Orchard",
    "CH-02": "South Orchard",
    "CH-03": "El Mirador",
    "CH-04": "La Vertiente",
    "BL-01": "River Block",
    "BL-02": "Las Garzas",
    "BL-03": "El Tranque",
    "PE-01": "Los Sauces",
    "PE-02": "La Loma",
    "NU-01": "Nursery",
}
COST_CENTER_NAME_BY_CODE = {
    "HQ-100": "Curicó headquarters",
    "HQ-200": "Molina packing house",
    "MT-300": "Orchard maintenance",
}
TAX_ID_BY_CONTRACTOR = {
    "Valle Verde": "76.412.880-3",
    "Agro Andes": "77.105.362-9",
    "Cosechas del Maule": "76.938.214-K",
}

CHERRIES = "Cherry picking"
BLUEBERRIES = "Blueberry picking"
PEACHES = "Peach picking"
WEEDING = "Weeding"

BLUEBERRY_TRAY_TARE = Decimal("0.50")


@dataclass(frozen=True)
class TaskPlan:
    """A task, and the range of one worker's deliveries per day and of each one's quantity."""

    unit: str
    settings: dict[str, object]
    field_codes: tuple[str, ...]
    cost_center_code: str
    delivery_count_range: tuple[int, int]
    quantity_range: tuple[float, float]


TASKS = {
    CHERRIES: TaskPlan(
        unit="box",
        settings={"capture_mode": "quantity", "maximum_quantity": Decimal(30)},
        field_codes=("CH-01", "CH-02", "CH-03", "CH-04"),
        cost_center_code="HQ-100",
        delivery_count_range=(3, 5),
        quantity_range=(3, 8),
    ),
    BLUEBERRIES: TaskPlan(
        unit="kg",
        settings={"capture_mode": "weigh", "container_tare": BLUEBERRY_TRAY_TARE},
        field_codes=("BL-01", "BL-02", "BL-03"),
        cost_center_code="HQ-200",
        delivery_count_range=(3, 5),
        quantity_range=(9, 19),
    ),
    PEACHES: TaskPlan(
        unit="box",
        settings={"capture_mode": "fixed", "fixed_quantity": Decimal(1)},
        field_codes=("PE-01", "PE-02"),
        cost_center_code="HQ-100",
        delivery_count_range=(5, 8),
        quantity_range=(1, 1),
    ),
    WEEDING: TaskPlan(
        unit="hour",
        settings={"capture_mode": "quantity", "maximum_quantity": Decimal(12)},
        field_codes=("NU-01",),
        cost_center_code="MT-300",
        delivery_count_range=(1, 1),
        quantity_range=(6, 8),
    ),
}


@dataclass(frozen=True)
class RatePlan:
    """`first_day` and `last_day` are offsets from today."""

    task: str
    price: str
    contractor: str | None = None
    field_code: str | None = None
    first_day: int = -40
    last_day: int | None = None


RATES = (
    RatePlan(CHERRIES, "1.80", last_day=-11),
    RatePlan(CHERRIES, "1.95", first_day=-10),
    RatePlan(CHERRIES, "2.10", contractor="Valle Verde"),
    RatePlan(CHERRIES, "2.20", field_code="CH-03"),
    RatePlan(CHERRIES, "2.35", contractor="Valle Verde", field_code="CH-03"),
    RatePlan(BLUEBERRIES, "0.72", last_day=6),
    RatePlan(BLUEBERRIES, "0.78", first_day=7),
    RatePlan(BLUEBERRIES, "0.80", contractor="Agro Andes"),
    # The peach harvest began one day before its rate, which leaves that day's entries unpriced.
    RatePlan(PEACHES, "5.50", first_day=-2),
    RatePlan(WEEDING, "5.25"),
)


@dataclass(frozen=True)
class CrewPlan:
    """A supervisor with one phone, and workers who take `tasks` in turn, one per day."""

    supervisor: str
    username: str
    contractor: str | None
    worker_count: int
    tasks: tuple[str, ...]
    device_id: str
    can_link_tags: bool = False
    first_day: int = 1 - DAY_COUNT
    last_day: int = 0


CREWS = (
    CrewPlan(
        "Elena Soto",
        "elena.soto",
        contractor=None,
        worker_count=38,
        tasks=(CHERRIES, CHERRIES, BLUEBERRIES),
        device_id="5d0c7a52-91be-4f0a-8c47-2b6e90a41f3c",
        can_link_tags=True,
    ),
    CrewPlan(
        "Marco Riquelme",
        "marco.riquelme",
        contractor="Valle Verde",
        worker_count=44,
        tasks=(CHERRIES,),
        device_id="b83f14e6-27d9-4c55-a1e0-6f48d27b09e5",
        can_link_tags=True,
    ),
    CrewPlan(
        "Patricia Leiva",
        "patricia.leiva",
        contractor="Agro Andes",
        worker_count=36,
        tasks=(BLUEBERRIES,),
        device_id="19e6c0b4-5a73-4d82-9b3f-c07a15c8d264",
    ),
    CrewPlan(
        "Joaquín Herrera",
        "joaquin.herrera",
        contractor="Cosechas del Maule",
        worker_count=26,
        tasks=(BLUEBERRIES, CHERRIES, WEEDING),
        device_id="e47a9d31-c806-4b1e-b592-83d1f05e7a18",
        last_day=-1,
    ),
    CrewPlan(
        "Ximena Paredes",
        "ximena.paredes",
        contractor=None,
        worker_count=6,
        tasks=(PEACHES,),
        device_id="7c25f8a0-3e4b-49d6-8f71-d9b64e93c6b0",
        first_day=-3,
    ),
)

VOID_REASONS = ("Recorded twice", "Wrong worker", "Rejected at quality control")
