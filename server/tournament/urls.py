from django.urls import path

from tournament.views.journey import JourneyView
from tournament.views.matches import MatchDetailView
from tournament.views.squad import SquadView
from tournament.views.tournament import TournamentView

urlpatterns = [
    path("tournament", TournamentView.as_view()),
    path("matches/<int:id>", MatchDetailView.as_view()),
    path("teams/<int:id>/squad", SquadView.as_view()),
    path("teams/<int:id>/journey", JourneyView.as_view()),
]
