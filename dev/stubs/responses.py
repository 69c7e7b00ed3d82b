import hashlib

from starlette.requests import Request
from starlette.responses import Response


def apply_etag(request: Request, response: Response) -> Response:
    """Return `response` with an ETag, or 304 if the client already has its body."""
    etag = f'"{hashlib.sha256(response.body).hexdigest()}"'
    if request.headers.get("If-None-Match") == etag:
        return Response(status_code=304, headers={"ETag": etag})
    response.headers["ETag"] = etag
    return response
