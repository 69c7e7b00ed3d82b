import pytest
from django.db import connection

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
