"""The words of exported files."""

from yieldband.field_types import Language

LANGUAGES: tuple[Language, ...] = ("en", "es", "pt")

LABELS = {
    "day": ("Date", "Fecha", "Data"),
    "worker": ("Worker", "Trabajador", "Trabalhador"),
    "employee_code": ("Employee code", "Código de empleado", "Matrícula"),
    "contractor": ("Contractor", "Contratista", "Empreiteiro"),
    "own_workers": ("Own workers", "Trabajadores propios", "Trabalhadores próprios"),
    "field": ("Field", "Campo", "Campo"),
    "costCenter": ("Cost centre", "Centro de costo", "Centro de custo"),
    "national_id": ("National ID", "Documento de identidad", "Documento de identidade"),
    "payroll": ("Payroll", "Nómina", "Folha de pagamento"),
    "date_from": ("First day", "Primer día", "Primeiro dia"),
    "date_to": ("Last day", "Último día", "Último dia"),
    "paid_hours": ("Hours", "Horas", "Horas"),
    "rest_hours": ("Of which rest breaks", "De ellas, descansos", "Das quais, pausas"),
    "retroactive_hours": (
        "Hours of earlier periods",
        "Horas de períodos anteriores",
        "Horas de períodos anteriores",
    ),
    "piece_pay": ("Piece pay", "Pago a destajo", "Pagamento por produção"),
    "minimum_wage_adjustment": ("Top-up", "Complemento", "Complemento"),
    "rest_pay": ("Rest break pay", "Pago de descansos", "Pagamento de pausas"),
    "extra_pay": ("Bonuses and other", "Bonos y otros", "Bônus e outros"),
    "retroactive_adjustment": ("Late changes", "Cambios tardíos", "Alterações tardias"),
    "pay": ("Gross pay", "Pago bruto", "Pagamento bruto"),
    "task": ("Task", "Labor", "Tarefa"),
    "quantity": ("Quantity", "Cantidad", "Quantidade"),
    "unit": ("Unit", "Unidad", "Unidade"),
    "price": ("Price", "Precio", "Preço"),
    "amount": ("Amount", "Monto", "Valor"),
    "currency": ("Currency", "Moneda", "Moeda"),
    "status": ("Status", "Estado", "Situação"),
    "active": ("Counted", "Contado", "Contado"),
    "unpriced": ("No rate", "Sin tarifa", "Sem tarifa"),
    "voided": ("Voided", "Anulado", "Anulado"),
    "voided_quantity": ("Voided quantity", "Cantidad anulada", "Quantidade anulada"),
    "void_reason": ("Void reason", "Motivo de anulación", "Motivo da anulação"),
    "excluded": ("Excluded", "Excluido", "Excluído"),
    "excluded_quantity": ("Excluded quantity", "Cantidad excluida", "Quantidade excluída"),
    "correction_reason": ("Correction reason", "Motivo de la corrección", "Motivo da correção"),
    "corrected_by": ("Corrected by", "Corregido por", "Corrigido por"),
    "office": ("Office", "Oficina", "Escritório"),
    "source": ("Source", "Origen", "Origem"),
    "manual": ("Manual", "Manual", "Manual"),
    "scale": ("Scale", "Balanza", "Balança"),
    "gross_weight": ("Gross", "Bruto", "Bruto"),
    "tare": ("Tare", "Tara", "Tara"),
    "supervisor": ("Supervisor", "Supervisor", "Supervisor"),
    "captured_at": ("Recorded at", "Hora de registro", "Hora do registro"),
    "group_id": ("Shared bin", "Contenedor compartido", "Caixa compartilhada"),
    "entry_id": ("Entry id", "Id del registro", "Id do registro"),
    "entry_count": ("Entries", "Registros", "Registros"),
    "unpriced_entry_count": (
        "Entries with no rate",
        "Registros sin tarifa",
        "Registros sem tarifa",
    ),
    "yield": ("Yield", "Cantidad", "Produção"),
}


def get_labels(language: Language) -> dict[str, str]:
    return {key: texts[LANGUAGES.index(language)] for key, texts in LABELS.items()}
