"""Checks, resets or drops the PostgreSQL database and the Redis keys of a stack."""

import argparse
import os
import sys
from urllib.parse import urlsplit

import psycopg
import redis
from psycopg import sql

DISPOSABLE_SUFFIXES = ("_dev", "_test")
CONNECT_TIMEOUT_SECONDS = 5


def connect_to_postgres(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.Error as error:
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST/pennant_dev"
            f" ({str(error).splitlines()[0]})."
        )


def connect_to_redis(redis_url: str) -> redis.Redis:
    try:
        client = redis.Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
        client.ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Start Redis, or set REDIS_URL=redis://HOST:PORT ({error}).")
    return client


def get_disposable_database_name(database_url: str) -> str:
    name = urlsplit(database_url).path.removeprefix("/")
    if not name.endswith(DISPOSABLE_SUFFIXES):
        sys.exit(
            "DATABASE_URL must name a database that ends in _dev or _test, because it is reset;"
            f" got {name!r}."
        )
    return name


def execute_on_database(connection: psycopg.Connection, statement: str, name: str) -> None:
    try:
        connection.execute(sql.SQL(statement).format(sql.Identifier(name)))
    except psycopg.errors.InsufficientPrivilege as error:
        sys.exit(f"Set DATABASE_URL to a role that may create and drop {name!r} ({error}).")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["check", "reset", "drop"])
    action = parser.parse_args().action
    database_url = os.environ["DATABASE_URL"]
    with connect_to_postgres(database_url) as connection:
        redis_client = connect_to_redis(os.environ["REDIS_URL"])
        if action == "check":
            return
        name = get_disposable_database_name(database_url)
        execute_on_database(connection, "DROP DATABASE IF EXISTS {} WITH (FORCE)", name)
        for key in redis_client.scan_iter(f"{name}:*", count=1000):
            redis_client.delete(key)
        if action == "reset":
            execute_on_database(connection, "CREATE DATABASE {}", name)


if __name__ == "__main__":
    main()
