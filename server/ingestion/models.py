from django.db import models


class MatchTracker(models.Model):
    """The poller's private state for one match, written with the match's public rows."""

    match = models.OneToOneField(
        "tournament.Match", models.CASCADE, primary_key=True, related_name="+"
    )
    # A MatchHistory.
    history = models.JSONField(default=dict)
    # Identifies the match's record in the source's list, as last stored.
    summary_digest = models.TextField(default="")
    # Null if the last request for the detail failed.
    detail_read_at = models.DateTimeField(null=True)
    has_running_timer = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"Tracker of match {self.match_id}"


class PollSchedule(models.Model):
    """The single row that holds the poller's deadlines. A pass keeps it locked."""

    SINGLETON_ID = 1

    id = models.PositiveSmallIntegerField(primary_key=True, default=SINGLETON_ID)
    next_full_pass_at = models.DateTimeField(null=True)
    paused_until = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(name="poll_schedule_singleton", condition=models.Q(id=1))
        ]

    def __str__(self) -> str:
        return "Poll schedule"
