import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ingestion.source import parsing
from ingestion.source.protocol import SourceError
from ingestion.tests.fake_source import build_event_json, build_lineup_json, build_stats_json

MATCH = {"id": 1, "kickoffUtc": "2026-06-11T19:00:00Z", "status": "LIVE_1H"}
PLAYER = {"id": 116, "teamId": 1, "name": "Julián Quiñones", "position": "FW", "age": 29}

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=5),
    lambda children: st.lists(children, max_size=2) | st.dictionaries(st.just("a"), children),
    max_leaves=3,
)


def parse_matches(*items):
    return parsing.parse_matches("/matches", json.dumps(items).encode())


def parse_detail(**parts):
    return parsing.parse_match_detail("/matches/1", json.dumps({"match": MATCH, **parts}).encode())


@pytest.mark.parametrize(
    "spelling",
    [
        {"status": " live_1h "},
        {"kickoffUtc": "2026-06-11T13:00:00-06:00"},
        {"kickoffUtc": "2026-06-11 19:00"},
        {"id": "1"},
        {"homeGoals": None, "awayGoals": None, "elapsed": ""},
        {"attendance": 80824},
    ],
    ids=str,
)
def test_other_spelling_gives_same_match(spelling):
    assert parse_matches(MATCH | spelling) == parse_matches(MATCH)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"kickoffUtc": "tomorrow"}, "kickoffUtc is 'tomorrow'"),
        ({"kickoffUtc": None}, "kickoffUtc is None"),
        ({"homeGoals": -1, "awayGoals": 0}, "homeGoals is -1"),
        ({"homeGoals": 1}, "awayGoals is None"),
        ({"awayPens": 1}, "homePens is None"),
        ({"elapsed": 99999}, "elapsed is 99999"),
    ],
)
def test_invalid_match_is_logged_with_field_and_value(caplog, fields, expected_text):
    listing = parse_matches(MATCH | fields, MATCH | {"id": 2})

    assert ([record.id for record in listing.records], listing.invalid_ids) == ([2], {"1"})
    (message,) = caplog.messages
    assert expected_text in message


def test_record_that_is_not_an_object_is_skipped():
    assert len(parse_matches(None, "match", MATCH).records) == 1


def test_first_record_with_duplicate_id_is_kept():
    (record,) = parse_matches(MATCH, MATCH | {"status": "FT"}).records

    assert record.status == "LIVE_1H"


@pytest.mark.parametrize(
    "body",
    [b"", b"<html>", b"\xff", b"{}", b"[" * 100_000, json.dumps([{}] * 2001).encode()],
    ids=["empty", "html", "not utf-8", "object", "deeply nested", "too many records"],
)
def test_unusable_match_list_is_error(body):
    with pytest.raises(SourceError, match="/matches must be"):
        parsing.parse_matches("/matches", body)


def test_detail_without_match_is_error():
    with pytest.raises(SourceError, match="/matches/1 must be an object with a match"):
        parsing.parse_match_detail("/matches/1", b"{}")


@pytest.mark.parametrize(
    ("part", "item"),
    [
        ("events", build_event_json(event_type="THROW_IN")),
        ("events", build_event_json(playerName="a\x00b")),
        ("events", build_event_json(playerName="a" * 201)),
        ("stats", build_stats_json(possession=101)),
        ("lineups", build_lineup_json(formation="diamond")),
        ("lineups", build_lineup_json(starterPlayerIds=[101] * 11)),
        ("lineups", build_lineup_json(benchPlayerIds=["x"])),
    ],
)
def test_invalid_detail_record_is_skipped(part, item):
    detail = parse_detail(**{part: [item]})

    assert (getattr(detail, part).records, detail.match.id) == ((), 1)


def test_whitespace_in_names_is_normalised():
    (event,) = parse_detail(events=[build_event_json(playerName=" Raúl \n Jiménez")]).events.records

    assert event.player_name == "Raúl Jiménez"


@pytest.mark.parametrize("rating", [float("nan"), 10.1, "good"])
def test_player_with_invalid_rating_is_skipped(rating):
    body = json.dumps([PLAYER | {"rating": rating}]).encode()

    assert parsing.parse_players("/players", body).invalid_ids == {"116"}


@given(st.sampled_from([*MATCH, "homeGoals", "elapsed", "winnerTeamId"]), json_values)
def test_no_field_value_invalidates_another_match(field, value):
    listing = parse_matches(MATCH | {"id": 1000}, MATCH | {field: value})

    assert listing.records[0].id == 1000
