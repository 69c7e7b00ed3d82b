from django.contrib.auth.models import User
from factory import Sequence, SubFactory
from factory.django import DjangoModelFactory

from alerts.drafts import AlertDraft, AlertType
from alerts.models import AlertScope, Device, DevicePlatform
from tournament.tests.factories import TeamFactory

KICKOFF = AlertDraft(AlertType.KICKOFF)
GOAL = AlertDraft(AlertType.GOAL, goal_key="e1", home_goals=1, player_name="Casemiro", minute=56)
CORRECTION = AlertDraft(
    AlertType.CORRECTION, goal_key="e1", player_name="Casemiro", minute=56, is_review=True
)


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    username = Sequence(lambda index: f"device-{index}")


class DeviceFactory(DjangoModelFactory):
    class Meta:
        model = Device

    user = SubFactory(UserFactory)
    token = Sequence(lambda index: f"{index:064x}")
    platform = DevicePlatform.IOS
    team = SubFactory(TeamFactory)
    scope = AlertScope.ALL
    notify_kickoff = True
    notify_goals = True
    notify_var = True
