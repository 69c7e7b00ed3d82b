"""Runs several management commands in one process, so that Django starts only once."""

import os
import sys

import django
from django.core.management import call_command


def main() -> None:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    django.setup()
    for command in sys.argv[1:]:
        call_command(command, verbosity=0)


if __name__ == "__main__":
    main()
