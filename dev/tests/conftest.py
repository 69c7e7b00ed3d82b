pytest_plugins = ["server.conftest"]
