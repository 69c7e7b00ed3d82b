import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tournament.models import Team


@pytest.mark.django_db(transaction=True)
def test_first_query_succeeds_after_the_database_closes_every_pooled_connection():
    connection.close()
    pool = connection.pool
    pooled_connections = [pool.getconn(timeout=30) for _ in range(pool.max_size - 2)]
    process_ids = [pooled.info.backend_pid for pooled in pooled_connections]
    for pooled in pooled_connections:
        pool.putconn(pooled)
    with connection.Database.connect(**connection.get_connection_params()) as administrator:
        administrator.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM unnest(%s::int[]) AS pid", [process_ids]
        )

    assert Team.objects.count() == 0


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    "path", ["live", "tournament", "matches/1", "teams/1/squad", "teams/1/journey"]
)
def test_public_read_runs_in_one_snapshot(loaded_tournament, api_client, path):
    with CaptureQueriesContext(connection) as queries:
        api_client.get(f"/api/v1/{path}")

    statements = [query["sql"] for query in queries]
    assert "REPEATABLE READ" in statements[1]
    assert statements.index("COMMIT") == len(statements) - 1
