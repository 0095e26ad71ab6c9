import re


def get_text(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


def get_token(message):
    return re.search(r"https://yieldband.example.com/choose-password#(\w+)", get_text(message))[1]
