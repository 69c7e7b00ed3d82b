from collections.abc import Mapping

from django.db import models


def assign_fields(row: models.Model, values: Mapping[str, object]) -> set[str]:
    """Set `values` on `row` without saving it, and return the names of the fields that changed."""
    changed_names = {name for name, value in values.items() if getattr(row, name) != value}
    for name in changed_names:
        setattr(row, name, values[name])
    return changed_names
