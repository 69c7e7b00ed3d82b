"""Settings for pytest and mypy. Only the service addresses come from the environment."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://localhost/pennant")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379")
os.environ.update(
    SECRET_KEY="test-secret-key-that-is-long-enough-for-hmac-sha256",
    DEBUG="false",
    ALLOWED_HOSTS="testserver,localhost,127.0.0.1",
    SECURE_SSL_REDIRECT="false",
    ADMINS="admin@example.com",
    MATCH_SOURCE_URL="",
    PUSH_RELAY_URL="",
    NEWS_FEEDS="",
)

from config.settings import *

REDIS_KEY_PREFIX = f"test_{REDIS_KEY_PREFIX}"
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CELERY_BROKER_URL = "memory://"
