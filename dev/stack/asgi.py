"""The server with CORS, which only the browser preview needs."""

from starlette.middleware.cors import CORSMiddleware

from config.asgi import application as server_application

application = CORSMiddleware(
    server_application, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
)
