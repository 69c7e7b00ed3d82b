"""RSS feeds and article pages of the invented outlets."""

from datetime import timedelta
from email.utils import format_datetime
from html import escape

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import HTMLResponse, Response
from starlette.routing import Route

from dev.replay.headlines import OUTLETS, Headline, list_headlines
from dev.replay.tournament_replay import TournamentReplay
from dev.stubs.responses import apply_etag
from dev.stubs.state import get_state

HEADLINES = {headline.id: headline for headline in list_headlines(TournamentReplay())}
MAX_HEADLINE_AGE = timedelta(days=10)
SUMMARY = "Sample World Cup story, generated for development."


def render_item(headline: Headline, base_url: str, timestamp_shift: timedelta) -> str:
    team_ids = "-".join(map(str, headline.thumbnail_team_ids))
    thumbnail = f'<media:thumbnail url="{base_url}images/thumbnails/{team_ids}.jpg"/>'
    return (
        f"<item><title>{escape(headline.title)}</title>"
        f"<link>{base_url}feeds/articles/{headline.id}</link>"
        f"<description>{SUMMARY}</description>"
        f"<pubDate>{format_datetime(headline.published_at + timestamp_shift)}</pubDate>"
        f"{thumbnail if team_ids else ''}</item>"
    )


async def get_feed(request: Request) -> Response:
    state = get_state(request)
    outlet_id = request.path_params["outlet_id"]
    if outlet_id not in OUTLETS:
        raise HTTPException(404)
    now = state.clock.get_time()
    items = "".join(
        render_item(headline, str(request.base_url), state.replay.timestamp_shift)
        for headline in HEADLINES.values()
        if headline.outlet_id == outlet_id and now - MAX_HEADLINE_AGE < headline.published_at <= now
    )
    feed = (
        '<?xml version="1.0" encoding="UTF-8"?>'
        '<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/">'
        f"<channel><title>{OUTLETS[outlet_id]}</title>{items}</channel></rss>"
    )
    return apply_etag(request, Response(feed, media_type="application/rss+xml"))


async def get_article(request: Request) -> Response:
    headline = HEADLINES.get(request.path_params["headline_id"])
    if headline is None:
        raise HTTPException(404)
    return HTMLResponse(
        '<!doctype html><meta name="viewport" content="width=device-width">'
        f"<title>{escape(headline.title)}</title>"
        '<body style="font-family: sans-serif; max-width: 36em; margin: auto; padding: 1em">'
        f"<p>{OUTLETS[headline.outlet_id]}</p><h1>{escape(headline.title)}</h1><p>{SUMMARY}</p>"
    )


routes = [Route("/{outlet_id}.xml", get_feed), Route("/articles/{headline_id}", get_article)]
