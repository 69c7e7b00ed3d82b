import asyncio

import httpx
import pytest

from live import cache as cache_module
from live.cache import ResponseCache


class FakeOrigin:
    """An ASGI application that records its requests and can be held in mid-render."""

    def __init__(self):
        self.scopes = []
        self.status = 200
        self.body = b"first"
        self.error = None
        self.has_started = asyncio.Event()
        self.may_finish = asyncio.Event()
        self.may_finish.set()

    async def __call__(self, scope, receive, send):
        self.scopes.append(scope)
        body = self.body
        self.has_started.set()
        await self.may_finish.wait()
        if self.error:
            raise self.error
        headers = [(b"Content-Type", b"text/plain"), (b"Content-Length", b"%d" % len(body))]
        await send({"type": "http.response.start", "status": self.status, "headers": headers})
        await send({"type": "http.response.body", "body": body})


@pytest.fixture
def origin():
    return FakeOrigin()


@pytest.fixture
def cache(origin):
    return ResponseCache(origin, {r"/live|/matches/\d+": [], "/news": ["teamId"]})


@pytest.fixture
def client(cache):
    return httpx.AsyncClient(transport=httpx.ASGITransport(cache), base_url="http://testserver")


async def start_held_request(client, origin):
    origin.may_finish.clear()
    request = asyncio.create_task(client.get("/live"))
    await origin.has_started.wait()
    return request


async def test_repeated_request_is_served_from_memory(client, origin):
    await client.get("/live")

    response = await client.get("/live")

    assert (response.text, len(origin.scopes)) == ("first", 1)


async def test_concurrent_requests_after_invalidation_share_one_render(client, origin, cache):
    await client.get("/live")
    origin.body = b"second"
    cache.invalidate()

    responses = await asyncio.gather(*(client.get("/live") for _ in range(200)))

    assert {response.text for response in responses} == {"second"}
    assert len(origin.scopes) == 2


async def test_render_that_started_before_invalidation_is_not_stored(client, origin, cache):
    early_request = await start_held_request(client, origin)
    origin.body = b"second"
    cache.invalidate()
    origin.may_finish.set()
    await early_request

    response = await client.get("/live")

    assert response.text == "second"


async def test_cancelled_request_does_not_cancel_shared_render(client, origin):
    cancelled_request = await start_held_request(client, origin)
    cancelled_request.cancel()
    origin.may_finish.set()

    response = await client.get("/live")

    assert (response.text, len(origin.scopes)) == ("first", 1)


async def test_expired_response_is_rendered_again(client, origin, monkeypatch):
    monkeypatch.setattr(cache_module, "EXPIRY_SECONDS", 0)
    await client.get("/live")
    origin.body = b"second"

    response = await client.get("/live")

    assert response.text == "second"


@pytest.mark.parametrize("status", [301, 400, 404, 500])
async def test_unsuccessful_response_is_not_stored(client, origin, status):
    origin.status = status
    failure = await client.get("/live")
    origin.status = 200

    response = await client.get("/live")

    assert (failure.status_code, response.status_code) == (status, 200)


async def test_render_exception_is_not_stored(client, origin):
    origin.error = RuntimeError("render failed")
    with pytest.raises(RuntimeError):
        await client.get("/live")
    origin.error = None

    response = await client.get("/live")

    assert response.text == "first"


@pytest.mark.parametrize(
    ("urls", "expected_queries"),
    [
        (["/live?a=1", "/live?teamId=2"], [b""]),
        (["/news?teamId=1", "/news?a=1&teamId=1", "/news?teamId=2&teamId=1"], [b"teamId=1"]),
        (["/news", "/news?teamId=1", "/news?teamId=2"], [b"", b"teamId=1", b"teamId=2"]),
    ],
)
async def test_only_declared_query_parameters_cause_a_render(
    client, origin, urls, expected_queries
):
    for url in urls:
        await client.get(url)

    assert [scope["query_string"] for scope in origin.scopes] == expected_queries


async def test_oldest_entry_is_evicted_at_max_entry_count(client, origin, monkeypatch):
    monkeypatch.setattr(cache_module, "MAX_ENTRY_COUNT", 2)

    for match_id in [1, 2, 3, 2, 1]:
        await client.get(f"/matches/{match_id}")

    assert [scope["path"][-1] for scope in origin.scopes] == ["1", "2", "3", "1"]


@pytest.mark.parametrize("url", ["https://testserver/live", "http://localhost/live"])
async def test_response_is_not_shared_with_another_scheme_or_host(client, origin, url):
    await client.get("/live")

    await client.get(url)

    assert len(origin.scopes) == 2


async def test_client_headers_do_not_reach_shared_render(client, origin):
    await client.get("/live", headers={"Accept": "application/json; indent=8"})

    assert origin.scopes[0]["headers"] == [(b"host", b"testserver")]


@pytest.mark.parametrize(("method", "path"), [("POST", "/live"), ("GET", "/devices/me")])
async def test_other_requests_bypass_cache(client, origin, method, path):
    await client.request(method, path)
    await client.request(method, path)

    assert len(origin.scopes) == 2


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip", "gzip"),
        ("br, GZIP;q=0.5", "gzip"),
        ("identity", None),
        ("gzip;q=0", None),
        ("gzip; q=0.0, br", None),
    ],
)
async def test_body_is_compressed_only_if_accepted(client, accept_encoding, expected_encoding):
    response = await client.get("/live", headers={"Accept-Encoding": accept_encoding})

    assert (response.text, response.headers.get("Content-Encoding")) == ("first", expected_encoding)


async def test_current_etag_returns_not_modified_across_renders(client, cache):
    etag = (await client.get("/live")).headers["ETag"]
    cache.invalidate()

    response = await client.get("/live", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_outdated_etag_returns_new_body(client, origin, cache):
    etag = (await client.get("/live")).headers["ETag"]
    origin.body = b"second"
    cache.invalidate()

    response = await client.get("/live", headers={"If-None-Match": etag})

    assert (response.status_code, response.text) == (200, "second")


async def test_response_lets_only_shared_caches_reuse_it(client):
    response = await client.get("/live")

    assert response.headers["Cache-Control"] == "public, max-age=0, s-maxage=1"
    assert response.headers["Vary"] == "Accept-Encoding"
