from datetime import UTC, datetime, timedelta

import pytest

from images.models import ImageKind
from images.services import register_image
from news.models import FeedState, NewsItem
from news.selectors import MAX_SECTION_ITEM_COUNT
from news.tests.feeds import FEED_URL
from tournament.tests.factories import TeamFactory

NOW = datetime(2026, 6, 21, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def followed_team(db, time_machine):
    time_machine.move_to(NOW, tick=False)
    return TeamFactory()


def create_item(item_id, age=timedelta(), **fields):
    return NewsItem.objects.create(
        id=item_id,
        outlet="First",
        title="England win",
        url=f"https://outlet.example/{item_id}",
        published_at=NOW - age,
        **fields,
    )


def get_item_ids(api_client, **query):
    return [item["id"] for item in api_client.get("/api/v1/news", query).json()["items"]]


def test_response_has_the_specified_fields(api_client, followed_team):
    create_item("a", team_ids=[followed_team.id])

    assert api_client.get("/api/v1/news").json() == {
        "items": [
            {
                "id": "a",
                "outlet": "First",
                "title": "England win",
                "url": "https://outlet.example/a",
                "imageUrl": None,
                "publishedAt": "2026-06-21T09:00:00Z",
                "teamTags": [followed_team.id],
            }
        ],
        "allFeedsFailed": False,
    }


def test_nation_stories_come_first_and_each_part_is_newest_first(api_client, followed_team):
    create_item("other-new")
    create_item("nation-old", timedelta(hours=3), team_ids=[1, followed_team.id])
    create_item("other-old", timedelta(hours=2), team_ids=[1])
    create_item("nation-new", timedelta(hours=1), team_ids=[followed_team.id])

    item_ids = get_item_ids(api_client, teamId=followed_team.id)

    assert item_ids == ["nation-new", "nation-old", "other-new", "other-old"]


def test_expired_item_is_hidden_before_the_job_deletes_it(api_client):
    create_item("expired", timedelta(days=14, seconds=1))

    assert get_item_ids(api_client) == []


@pytest.mark.parametrize(
    ("file_name", "expected_url"), [("", None), ("images/a.webp", "/media/images/a.webp")]
)
def test_image_url_names_only_the_stored_copy(api_client, file_name, expected_url):
    image = register_image("https://i.example/a.jpg", ImageKind.THUMBNAIL)
    image.file = file_name
    image.save()
    create_item("a", image=image)

    assert api_client.get("/api/v1/news").json()["items"][0]["imageUrl"] == expected_url


def test_stored_items_are_served_while_all_feeds_fail(api_client, settings):
    settings.NEWS_FEEDS = {"First": FEED_URL}
    FeedState.objects.create(url=FEED_URL, is_failing=True)
    create_item("a")

    news = api_client.get("/api/v1/news").json()

    assert (news["allFeedsFailed"], len(news["items"])) == (True, 1)


def test_item_count_and_query_count_are_bounded(
    api_client, followed_team, settings, django_assert_num_queries
):
    settings.NEWS_FEEDS = {"First": FEED_URL}
    for index in range(MAX_SECTION_ITEM_COUNT + 1):
        image = register_image(f"https://i.example/{index}.jpg", ImageKind.THUMBNAIL)
        create_item(f"nation-{index}", team_ids=[followed_team.id], image=image)
        create_item(f"other-{index}", image=image)

    with django_assert_num_queries(4):
        item_ids = get_item_ids(api_client, teamId=followed_team.id)

    assert len(item_ids) == 2 * MAX_SECTION_ITEM_COUNT


@pytest.mark.parametrize("team_id", ["999", "-1", "9" * 30, "england"])
def test_invalid_team_id_is_refused_by_name(api_client, team_id):
    response = api_client.get("/api/v1/news", {"teamId": team_id})

    assert (response.status_code, list(response.json())) == (400, ["teamId"])
