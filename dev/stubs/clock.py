"""Maps real time to replay time."""

from datetime import UTC, datetime, timedelta

KICKOFF_ALIGNMENT = timedelta(minutes=5)


class ReplayClock:
    def __init__(self, start: datetime, *, is_paused: bool) -> None:
        self.is_paused = is_paused
        self.set_time(start)

    def get_time(self) -> datetime:
        if self.is_paused:
            return self.replay_reference
        return self.replay_reference + (datetime.now(UTC) - self.real_reference)

    def set_time(self, replay_time: datetime) -> None:
        self.replay_reference = replay_time
        self.real_reference = datetime.now(UTC)

    def set_paused(self, is_paused: bool) -> None:
        self.set_time(self.get_time())
        self.is_paused = is_paused

    def get_timestamp_shift(self) -> timedelta:
        """Round down, so that a match never starts before its published kick-off time."""
        shift = self.real_reference - self.replay_reference
        return shift - shift % KICKOFF_ALIGNMENT
