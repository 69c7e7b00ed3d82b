"""When the source is polled, and which match details a pass reads."""

import hashlib
from collections.abc import Sequence
from datetime import datetime, timedelta

from django.db.models import Q

from ingestion.models import MatchTracker
from ingestion.reconciliation.match import POST_MATCH_WINDOW
from ingestion.records import MatchRecord
from tournament.models import IN_PROGRESS_STATUSES, Match, MatchStatus

FULL_PASS_INTERVAL = timedelta(minutes=1)
PRE_MATCH_WINDOW = timedelta(minutes=10)
LINEUP_WINDOW = timedelta(minutes=90)
RECHECK_INTERVAL = timedelta(hours=1)


def select_live_match_ids(now: datetime) -> set[int]:
    """Return the matches that are polled at the live rate."""
    matches = Match.objects.filter(
        Q(status__in=IN_PROGRESS_STATUSES)
        | _build_kickoff_filter(now + PRE_MATCH_WINDOW)
        | Q(finished_at__gte=now - POST_MATCH_WINDOW)
        | Q(id__in=MatchTracker.objects.filter(has_running_timer=True).values("match_id"))
    )
    return set(matches.values_list("id", flat=True))


def select_due_records(
    records: Sequence[MatchRecord], now: datetime, *, is_full_pass: bool
) -> list[MatchRecord]:
    """Return the records of the matches whose detail this pass reads."""
    due_ids = select_live_match_ids(now)
    if is_full_pass:
        due_ids |= _select_slow_match_ids(now)
    stored_digests = dict(MatchTracker.objects.values_list("match_id", "summary_digest"))
    return [
        record
        for record in records
        if record.id in due_ids or calculate_digest(record) != stored_digests.get(record.id)
    ]


def calculate_digest(record: MatchRecord) -> str:
    return hashlib.sha256(repr(record).encode()).hexdigest()


def _select_slow_match_ids(now: datetime) -> set[int]:
    awaiting_lineups = Match.objects.filter(_build_kickoff_filter(now + LINEUP_WINDOW))
    unread = MatchTracker.objects.filter(detail_read_at=None)
    # A scorer or a card can be revised days later, with no change to the match's summary.
    longest_unchecked = MatchTracker.objects.filter(
        match__status=MatchStatus.FT, detail_read_at__lte=now - RECHECK_INTERVAL
    ).order_by("detail_read_at")[:1]
    return {
        *awaiting_lineups.values_list("id", flat=True),
        *unread.values_list("match_id", flat=True),
        *longest_unchecked.values_list("match_id", flat=True),
    }


def _build_kickoff_filter(deadline: datetime) -> Q:
    return Q(status=MatchStatus.SCHEDULED, kickoff_utc__lte=deadline)
