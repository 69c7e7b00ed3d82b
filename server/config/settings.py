"""Django settings. `.env.example` lists every variable that they read."""

import os
from datetime import timedelta
from pathlib import Path

import environ

from config.environment import (
    parse_bearer_token,
    parse_interval_seconds,
    parse_news_feeds,
    parse_required_value,
    parse_service_url,
)

BASE_DIR = Path(__file__).resolve().parent.parent

env = environ.Env()

# Security

# Not through env, which reads a value that starts with "$" as the name of another variable.
SECRET_KEY = parse_required_value("SECRET_KEY", os.environ.get("SECRET_KEY", ""))
DEBUG = env.bool("DEBUG", default=False)
LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"]
ALLOWED_HOSTS = [host.strip() for host in env.list("ALLOWED_HOSTS", default=[])] or LOOPBACK_HOSTS

# A server that answers only for loopback names has no TLS proxy to redirect to.
SECURE_SSL_REDIRECT = env.bool(
    "SECURE_SSL_REDIRECT", default=not DEBUG and not set(ALLOWED_HOSTS) <= set(LOOPBACK_HOSTS)
)
SECURE_REDIRECT_EXEMPT = [r"^healthz$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
MAX_REQUEST_BODY_BYTES = 16 * 1024

# Application

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "images",
    "tournament",
    "live",
    "alerts",
    "ingestion",
    "news",
    "health",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

# Storage

DATABASES = {"default": env.db_url("DATABASE_URL", engine="config.postgresql")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": 10,
    "timeout": 5,
    # The delay between attempts doubles until this limit; the next request then starts anew.
    "reconnect_timeout": 3,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = env.str("REDIS_URL")
# Pub/sub ignores the Redis database index, so deployments that share a server need a prefix.
REDIS_KEY_PREFIX = f"{DATABASES['default']['NAME']}:"

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": f"{REDIS_KEY_PREFIX}cache",
    }
}

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
MEDIA_URL = "/media/"

# External services

MATCH_SOURCE_URL = parse_service_url("MATCH_SOURCE_URL", env.str("MATCH_SOURCE_URL", default=""))
MATCH_SOURCE_TOKEN = parse_bearer_token(
    "MATCH_SOURCE_TOKEN", os.environ.get("MATCH_SOURCE_TOKEN", "")
)
SOURCE_POLL_INTERVAL_SECONDS = parse_interval_seconds(
    "SOURCE_POLL_INTERVAL_SECONDS", env.str("SOURCE_POLL_INTERVAL_SECONDS", default="1")
)
PUSH_RELAY_URL = parse_service_url("PUSH_RELAY_URL", env.str("PUSH_RELAY_URL", default=""))
IOS_BUNDLE_ID = env.str("IOS_BUNDLE_ID", default="app.pennant.fan")
NEWS_FEEDS = parse_news_feeds(env.str("NEWS_FEEDS", default=""))
IMAGE_ALLOWED_PRIVATE_HOSTS = env.list("IMAGE_ALLOWED_PRIVATE_HOSTS", default=[])

# Mail

ADMINS = [(address, address) for address in env.list("ADMINS", default=[])]
SERVER_EMAIL = env.str("SERVER_EMAIL", default="pennant@localhost")
EMAIL_SUBJECT_PREFIX = "[Pennant] "
EMAIL_TIMEOUT = 10
vars().update(env.email_url("EMAIL_URL", default="consolemail://"))

# API

REST_FRAMEWORK = {
    # Reads are public. The device views declare their own authentication and permission.
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["config.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "COERCE_DECIMAL_TO_STRING": False,
    "EXCEPTION_HANDLER": "config.exceptions.handle_api_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=365),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pennant API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "AlertScope": "alerts.models.AlertScope",
        "DevicePlatform": "alerts.models.DevicePlatform",
        "EventType": "tournament.models.EventType",
        "HealthStatus": "health.checks.HealthStatus",
        "JourneyStatus": "tournament.rules.journey_types.JourneyStatus",
        "MatchStatus": "tournament.models.MatchStatus",
        "Outcome": "tournament.rules.journey_types.Outcome",
        "Period": "tournament.models.Period",
        "Position": "tournament.models.Position",
        "Qualification": "tournament.models.Qualification",
        "Side": "tournament.rules.journey_types.Side",
        "Stage": "tournament.models.Stage",
        "StageState": "tournament.rules.journey_types.StageState",
        "StepState": "tournament.rules.journey_types.StepState",
        "Verdict": "tournament.rules.journey_types.Verdict",
    },
}

# Jobs

TASK_INTERVALS_SECONDS = {
    "ingestion.tasks.poll_source": SOURCE_POLL_INTERVAL_SECONDS,
    "alerts.tasks.send_alerts": 2,
    "alerts.tasks.prune_alerts": 60 * 60,
    "news.tasks.fetch_news": 5 * 60,
    "images.tasks.fetch_images": 30,
    "images.tasks.prune_images": 60 * 60,
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    # Kombu otherwise retries a publisher's connection for 6 s, even with retry=False.
    "max_retries": 0,
}
# Workers and the scheduler reconnect without limit.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TASK_ROUTES = {
    "ingestion.*": {"queue": "poll"},
    "alerts.*": {"queue": "alerts"},
    "news.*": {"queue": "news"},
    "images.*": {"queue": "news"},
}
# A run that waited for a whole interval expires, so that a stopped worker finds no backlog.
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": seconds, "options": {"expires": max(seconds, 1)}}
    for task, seconds in TASK_INTERVALS_SECONDS.items()
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {"()": "config.log_format.JsonFormatter"},
        "plain": {"format": "%(levelname)s %(name)s: %(message)s"},
    },
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "plain" if DEBUG else "json"},
    },
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        # Django's default handler mails ADMINS for every failed request.
        "django": {"handlers": [], "propagate": True},
        # A line per request or socket costs more than a cached response; the proxy logs those.
        "uvicorn": {"handlers": [], "propagate": True, "level": "WARNING"},
        "uvicorn.access": {"handlers": [], "propagate": False},
        # At INFO these write a line for every poll, and httpx includes the URL.
        "celery": {"level": "WARNING"},
        "httpx": {"level": "WARNING"},
    },
}
