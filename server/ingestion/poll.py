"""One pass over the match source."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import partial

from django.db import connection, transaction
from django.utils import timezone

from alerts.outages import record_failure, record_success
from ingestion.invalid_records import log_invalid_field
from ingestion.models import PollSchedule
from ingestion.records import MatchRecord, Record
from ingestion.schedule import FULL_PASS_INTERVAL, select_due_records, select_live_match_ids
from ingestion.services.changes import propagate_change
from ingestion.services.freshness import mark_source_fresh
from ingestion.services.matches import store_reports
from ingestion.services.players import store_players
from ingestion.services.reports import MatchReport
from ingestion.services.standings import store_provider_ranks
from ingestion.source.protocol import MatchSource, SourceError
from tournament.models import Match
from tournament.services.versions import lock_tournament_state

logger = logging.getLogger(__name__)

SERVICE_NAME = "Match source"
DETAIL_CONCURRENCY = 8
# The pause after a failure while no match is polled at the live rate.
IDLE_RETRY_DELAY = timedelta(seconds=5)
LOCK_TIMEOUT = "2min"


@dataclass
class PollPass:
    source: MatchSource
    is_full: bool
    # None until the match list has been read.
    report_count: int | None = None
    errors: list[SourceError] = field(default_factory=list)

    def sync_matches(self) -> None:
        records = self._try_fetch(self._fetch_known_matches)
        if records is None:
            return
        due_records = select_due_records(records, timezone.now(), is_full_pass=self.is_full)
        with ThreadPoolExecutor(DETAIL_CONCURRENCY) as executor:
            reports = list(executor.map(self._fetch_report, due_records))

        state = lock_tournament_state()
        now = timezone.now()
        match_level = store_reports(reports, now)
        freshness_level = mark_source_fresh(state, now, is_live=bool(select_live_match_ids(now)))
        propagate_change(max(match_level, freshness_level))
        self.report_count = len(reports)

    def sync_standings_and_players(self) -> None:
        standings = self._try_fetch(self.source.fetch_standings)
        if standings and standings.records:
            store_provider_ranks(standings)
        players = self._try_fetch(self.source.fetch_players)
        if players and players.records:
            store_players(players)

    def get_retry_after(self) -> timedelta:
        return max((error.retry_after for error in self.errors), default=timedelta())

    def _fetch_known_matches(self) -> list[MatchRecord]:
        match_ids = set(Match.objects.values_list("id", flat=True))
        records = []
        for record in self.source.fetch_matches().records:
            if record.id in match_ids:
                records.append(record)
            else:
                log_invalid_field("a match", "id", record.id, "No loaded match has this id.")
        if not records:
            raise SourceError("The match list has no valid record of a loaded match")
        return records

    def _fetch_report(self, record: MatchRecord) -> MatchReport:
        return MatchReport(
            record, self._try_fetch(partial(self.source.fetch_match_detail, record.id))
        )

    def _try_fetch(self, fetch: Callable[[], Record]) -> Record | None:
        if self.get_retry_after():
            return None
        try:
            return fetch()
        except SourceError as error:
            logger.warning("%s", error)
            self.errors.append(error)
            return None


def poll_source(source: MatchSource, *, force: bool = False) -> PollPass | None:
    """Run a pass if one is due and no other is running. With `force`, wait and run a full one."""
    with transaction.atomic():
        schedule = _lock_schedule(skip_locked=not force)
        if schedule is None:
            return None
        now = timezone.now()
        is_live = bool(select_live_match_ids(now))
        is_full = force or _has_passed(schedule.next_full_pass_at, now)
        is_paused = not force and not _has_passed(schedule.paused_until, now)
        if is_paused or not (is_full or is_live):
            return None

        poll_pass = PollPass(source, is_full)
        poll_pass.sync_matches()
        has_matches = poll_pass.report_count is not None
        if has_matches and is_full:
            schedule.next_full_pass_at = now + FULL_PASS_INTERVAL
        retry_delay = timedelta() if has_matches or is_live else IDLE_RETRY_DELAY
        schedule.paused_until = timezone.now() + max(retry_delay, poll_pass.get_retry_after())
        schedule.save()

    # After the commit, so that a slow squad list delays no goal.
    if has_matches and is_full:
        poll_pass.sync_standings_and_players()
        if retry_after := poll_pass.get_retry_after():
            PollSchedule.objects.update(paused_until=timezone.now() + retry_after)
    if has_matches:
        record_success(SERVICE_NAME)
    else:
        record_failure(SERVICE_NAME, str(poll_pass.errors[0]))
    return poll_pass


def _lock_schedule(*, skip_locked: bool) -> PollSchedule | None:
    """Take a row lock, which PostgreSQL releases when the poller commits or dies."""
    with connection.cursor() as cursor:
        # Also release it if the poller freezes or loses its network without closing the connection.
        cursor.execute(f"SET LOCAL idle_in_transaction_session_timeout = '{LOCK_TIMEOUT}'")
    PollSchedule.objects.get_or_create(id=PollSchedule.SINGLETON_ID)
    return PollSchedule.objects.select_for_update(skip_locked=skip_locked).first()


def _has_passed(deadline: datetime | None, now: datetime) -> bool:
    return deadline is None or deadline <= now
