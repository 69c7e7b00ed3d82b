from datetime import UTC, datetime, timedelta
from io import StringIO
from unittest.mock import Mock

import httpx
import pytest
from django.core.management import call_command

from images.models import ImageKind
from news import jobs
from news.jobs import fetch_feeds
from news.models import NewsItem
from news.selectors import have_all_feeds_failed, list_news_items
from news.tests.feeds import FEED_URL, PUBLISHED_TEXT, build_rss, build_rss_item
from tournament.tests.factories import TeamFactory

NOW = datetime(2026, 6, 21, 9, tzinfo=UTC)
SECOND_FEED_URL = "http://127.0.0.1/feeds/second"


@pytest.fixture(autouse=True)
def england_team(db, settings, time_machine):
    time_machine.move_to(NOW, tick=False)
    settings.NEWS_FEEDS = {"First": FEED_URL}
    return TeamFactory(name="England")


@pytest.fixture
def feed_route(respx_mock):
    return respx_mock.get(FEED_URL).respond(text=build_rss(build_rss_item()))


@pytest.fixture
def second_route(respx_mock, settings):
    settings.NEWS_FEEDS = {"First": FEED_URL, "Second": SECOND_FEED_URL}
    return respx_mock.get(SECOND_FEED_URL).respond(text=build_rss())


@pytest.fixture
def count_published_changes(monkeypatch, django_capture_on_commit_callbacks):
    def run_and_count():
        monkeypatch.setattr(jobs, "publish_change", Mock())
        with django_capture_on_commit_callbacks(execute=True):
            fetch_feeds()
        return jobs.publish_change.call_count

    return run_and_count


def fetch_items(feed_route, *items):
    feed_route.respond(text=build_rss(*items))
    fetch_feeds()
    return list(NewsItem.objects.order_by("url"))


def test_story_is_stored_with_outlet_and_tags(feed_route, england_team):
    [item] = fetch_items(feed_route, build_rss_item())

    assert (item.outlet, item.title, item.team_ids) == (
        "First",
        "England beat Croatia",
        [england_team.id],
    )


def test_story_about_something_else_is_not_stored(feed_route):
    assert fetch_items(feed_route, build_rss_item(title="England women name squad")) == []


def test_urls_of_one_article_give_one_item(feed_route):
    items = fetch_items(
        feed_route,
        build_rss_item(link="https://outlet.example/a?utm_source=rss#0"),
        build_rss_item(link="https://outlet.example/a#3", title="England beat Croatia late on"),
        build_rss_item(link="https://outlet.example/story?id=1"),
        build_rss_item(link="https://outlet.example/story?id=2"),
    )

    assert [item.url for item in items] == [
        "https://outlet.example/a",
        "https://outlet.example/story?id=1",
        "https://outlet.example/story?id=2",
    ]


def test_edited_title_replaces_the_stored_one(feed_route):
    fetch_items(feed_route, build_rss_item(link="https://outlet.example/a?utm_source=rss#0"))

    [item] = fetch_items(feed_route, build_rss_item("England win", "https://outlet.example/a#3"))

    assert item.title == "England win"


def test_article_in_two_feeds_keeps_its_first_outlet(feed_route, second_route):
    second_route.respond(text=build_rss(build_rss_item(title="England win")))

    [item] = fetch_items(feed_route, build_rss_item())

    assert (item.outlet, item.title) == ("First", "England beat Croatia")


@pytest.mark.parametrize(
    ("date", "expected_time"),
    [
        ("Sat, 20 Jun 2026 18:00:00 BST", datetime(2026, 6, 20, 17, tzinfo=UTC)),
        (None, NOW),
        ("Sun, 21 Jun 2026 09:30:00 GMT", NOW),
    ],
)
def test_time_is_the_feed_date_or_the_time_first_seen(
    feed_route, time_machine, date, expected_time
):
    fetch_items(feed_route, build_rss_item(date=date))
    time_machine.shift(timedelta(hours=1))

    [item] = fetch_items(feed_route, build_rss_item(title="England win", date=date))

    assert item.published_at == expected_time


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=14), 1), (timedelta(days=14, seconds=1), 0)]
)
def test_item_is_kept_for_14_days(feed_route, time_machine, age, expected_count):
    [item] = fetch_items(feed_route, build_rss_item())
    time_machine.move_to(item.published_at + age, tick=False)

    assert len(fetch_items(feed_route, build_rss_item())) == expected_count


@pytest.mark.parametrize("date", [None, "Sat, 20 Jun 2099 17:00:00 GMT"])
def test_expired_item_without_a_usable_date_does_not_return(feed_route, time_machine, date):
    fetch_items(feed_route, build_rss_item(date=date))
    time_machine.shift(timedelta(days=15))

    fetch_feeds()
    fetch_feeds()

    assert list_news_items(team_id=None) == []


@pytest.mark.parametrize("status_code", [304, 503])
def test_expired_undated_item_does_not_return_after_a_response_with_no_entries(
    feed_route, time_machine, status_code
):
    fetch_items(feed_route, build_rss_item(date=None))
    time_machine.shift(timedelta(days=15))
    feed_route.respond(status_code)
    fetch_feeds()

    fetch_items(feed_route, build_rss_item(date=None))

    assert list_news_items(team_id=None) == []


def test_expired_undated_item_is_deleted_when_it_leaves_the_feed(feed_route, time_machine):
    fetch_items(feed_route, build_rss_item(date=None))
    time_machine.shift(timedelta(days=15))

    assert fetch_items(feed_route) == []


def test_item_stays_after_it_leaves_the_feed(feed_route):
    fetch_items(feed_route, build_rss_item())

    assert len(fetch_items(feed_route)) == 1


def test_thumbnail_is_registered_for_the_image_job(feed_route):
    media_xml = '<media:thumbnail url="https://i.example/a.jpg"/>'

    [item] = fetch_items(feed_route, build_rss_item(extra_xml=media_xml))

    assert (item.image.url, item.image.kind) == ("https://i.example/a.jpg", ImageKind.THUMBNAIL)


def test_second_request_is_conditional(feed_route):
    feed_route.respond(text=build_rss(), headers={"ETag": '"v1"', "Last-Modified": PUBLISHED_TEXT})

    fetch_feeds()
    fetch_feeds()

    headers = feed_route.calls.last.request.headers
    assert (headers["If-None-Match"], headers["If-Modified-Since"]) == ('"v1"', PUBLISHED_TEXT)


def test_validators_of_an_unreadable_response_are_not_stored(feed_route):
    feed_route.respond(html="<html></html>", headers={"ETag": '"error-page"'})

    fetch_feeds()
    fetch_feeds()

    assert "If-None-Match" not in feed_route.calls.last.request.headers


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(503),
        httpx.Response(200, html="<html>Maintenance</html>"),
        httpx.Response(200, text=build_rss(build_rss_item()).replace("beat", "&#xD800;")),
        httpx.ConnectError("refused"),
        httpx.ReadTimeout("timeout"),
    ],
)
def test_failed_feed_is_skipped_and_the_others_are_read(feed_route, second_route, failure):
    feed_route.side_effect = [failure]
    second_route.respond(text=build_rss(build_rss_item()))

    fetch_feeds()

    assert [item.outlet for item in NewsItem.objects.all()] == ["Second"]
    assert not have_all_feeds_failed()


def test_all_feeds_failed_when_each_one_fails(feed_route, second_route):
    feed_route.respond(500)
    second_route.respond(404)

    fetch_feeds()

    assert have_all_feeds_failed()


def test_not_modified_response_ends_the_failure(feed_route):
    feed_route.side_effect = [httpx.Response(500), httpx.Response(304)]

    fetch_feeds()
    fetch_feeds()

    assert not have_all_feeds_failed()


def test_change_is_published_only_when_the_response_changes(feed_route, count_published_changes):
    counts = [count_published_changes(), count_published_changes()]
    feed_route.respond(500)
    counts += [count_published_changes(), count_published_changes()]

    assert counts == [1, 0, 1, 0]


def test_expired_entry_publishes_no_change(feed_route, count_published_changes):
    feed_route.respond(text=build_rss(build_rss_item(date="Mon, 01 Jun 2026 17:00:00 GMT")))

    assert count_published_changes() == 0


def test_no_feed_is_fetched_before_the_teams_are_loaded(respx_mock, england_team):
    england_team.delete()

    fetch_feeds()

    assert respx_mock.calls.call_count == 0


def test_command_runs_one_pass_and_reports_it(feed_route, second_route):
    second_route.respond(500)
    output = StringIO()

    call_command("fetch_news", stdout=output)

    assert output.getvalue() == "Stored 1 items; 1 of 2 feeds failed\n"
