"""The words of outgoing mail, in the order of `LANGUAGES`."""

from yieldband.field_types import Language
from yieldband.reports.labels import LANGUAGES

TEXTS = {
    "invitation_subject": (
        "Join {company} on Yieldband",
        "Únete a {company} en Yieldband",
        "Junte-se a {company} no Yieldband",
    ),
    "invitation_body": (
        "Hello, {name}. You have been invited to manage {company}: its workers, rates and yield. "
        "Choose a password to sign in with this email address.",
        "Hola, {name}. Te invitaron a administrar {company}: sus trabajadores, tarifas y "
        "rendimiento. Elige una contraseña para ingresar con este correo.",
        "Olá, {name}. Você recebeu um convite para administrar {company}: trabalhadores, tarifas "
        "e produção. Escolha uma senha para entrar com este e-mail.",
    ),
    "invitation_action": ("Accept the invitation", "Aceptar la invitación", "Aceitar o convite"),
    "invitation_note": (
        "The link works once, for 7 days. If you did not expect it, ignore this message.",
        "El enlace sirve una vez, durante 7 días. Si no lo esperabas, ignora este mensaje.",
        "O link vale uma vez, por 7 dias. Se você não o esperava, ignore esta mensagem.",
    ),
    "passwordReset_subject": (
        "Reset your Yieldband password",
        "Restablece tu contraseña de Yieldband",
        "Redefina sua senha do Yieldband",
    ),
    "passwordReset_body": (
        "Hello, {name}. Someone asked to reset your password for {company}.",
        "Hola, {name}. Alguien pidió restablecer tu contraseña de {company}.",
        "Olá, {name}. Alguém pediu para redefinir sua senha de {company}.",
    ),
    "passwordReset_action": (
        "Choose a new password",
        "Elegir una contraseña nueva",
        "Escolher uma nova senha",
    ),
    "passwordReset_note": (
        "The link works once, for 1 hour. If it was not you, ignore this message: your password "
        "stays as it is.",
        "El enlace sirve una vez, durante 1 hora. Si no fuiste tú, ignora este mensaje: tu "
        "contraseña no cambia.",
        "O link vale uma vez, por 1 hora. Se não foi você, ignore esta mensagem: sua senha "
        "continua a mesma.",
    ),
    "summary_subject": (
        "{company}: yield on {date}",
        "{company}: rendimiento del {date}",
        "{company}: produção de {date}",
    ),
    "summary_body": (
        "What the phones have synced for {date}.",
        "Lo que los teléfonos han sincronizado del {date}.",
        "O que os celulares sincronizaram de {date}.",
    ),
    "summary_empty": (
        "No entries have arrived for {date}.",
        "No han llegado registros del {date}.",
        "Nenhum registro chegou para {date}.",
    ),
    "summary_action": ("Open the report", "Abrir el informe", "Abrir o relatório"),
    "summary_note": (
        "You can turn this daily summary off in Settings.",
        "Puedes desactivar este resumen diario en Ajustes.",
        "Você pode desativar este resumo diário em Configurações.",
    ),
    "totals": ("Totals", "Totales", "Totais"),
    "tasks": ("By task", "Por labor", "Por tarefa"),
    "unpriced": (
        "Entries with no rate, missing from the amount",
        "Registros sin tarifa, que faltan en el monto",
        "Registros sem tarifa, fora do valor",
    ),
    "devices": (
        "Phones that have not synced",
        "Teléfonos que no han sincronizado",
        "Celulares que não sincronizaram",
    ),
    "last_contact": ("Last contact {time}", "Último contacto {time}", "Último contato {time}"),
    "pending": ("{count} to send", "{count} por enviar", "{count} a enviar"),
}


def get_texts(language: Language) -> dict[str, str]:
    return {key: texts[LANGUAGES.index(language)] for key, texts in TEXTS.items()}
