"""Alias names such as `amber.falcon482913`: two random words and six random digits."""

import re
import secrets
from pathlib import Path

# The words are model-selected to be neutral in every combination.
WORD_DIRECTORY = Path(__file__).parent / "words"
ADJECTIVES = (WORD_DIRECTORY / "adjectives.txt").read_text().split()
NOUNS = (WORD_DIRECTORY / "nouns.txt").read_text().split()

DIGIT_COUNT = 6
OFFENSIVE_NUMBER = re.compile("69|88|420|666|911")


def generate_alias_name() -> str:
    return f"{secrets.choice(ADJECTIVES)}.{secrets.choice(NOUNS)}{generate_digits()}"


def generate_digits() -> str:
    while True:
        digits = str(secrets.randbelow(10**DIGIT_COUNT)).zfill(DIGIT_COUNT)
        if not OFFENSIVE_NUMBER.search(digits):
            return digits
