"""Like `python -m`, but exits when the parent process dies, so that no server is orphaned."""

import os
import runpy
import sys
import threading


def exit_with_parent() -> None:
    # The parent holds the other end of stdin and never writes, so this returns only at its exit.
    os.read(sys.stdin.fileno(), 1)
    os._exit(1)


def main() -> None:
    threading.Thread(target=exit_with_parent, daemon=True).start()
    del sys.argv[0]
    runpy.run_module(sys.argv[0], run_name="__main__", alter_sys=True)


if __name__ == "__main__":
    main()
