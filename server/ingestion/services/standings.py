from django.db import transaction

from common.rows import assign_fields
from ingestion.invalid_records import log_invalid_field
from ingestion.records import Listing, StandingRecord
from ingestion.services.changes import ChangeLevel, propagate_change
from tournament.models import Standing
from tournament.services.versions import lock_tournament_state


@transaction.atomic
def store_provider_ranks(listing: Listing[StandingRecord]) -> None:
    lock_tournament_state()
    standings = Standing.objects.in_bulk()
    changed_standings = []
    for record in listing.records:
        standing = standings.get(record.team_id)
        if standing is None:
            log_invalid_field("a standing", "teamId", record.team_id, "No team has this id.")
        elif assign_fields(standing, {"provider_rank": record.rank}):
            changed_standings.append(standing)
    if changed_standings:
        Standing.objects.bulk_update(changed_standings, ["provider_rank"])
        propagate_change(ChangeLevel.PROGRESS)
