"""The PostgreSQL backend, with a pool that recovers from a database restart at once."""

from typing import Any

from django.db.backends.postgresql import base
from psycopg import OperationalError


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: Any) -> Any:
        """Test the connection, and if PostgreSQL has closed it, replace all that are idle.

        CONN_HEALTH_CHECKS tries them one by one with a growing delay, until the pool times out.
        """
        connection = super().get_new_connection(conn_params)
        # Django bypasses the pool to create or drop a database.
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            return super().get_new_connection(conn_params)
        return connection
