"""Serves the match source, push relay, news feeds and images from one process."""

import argparse

import uvicorn

from dev.replay.facts import CHECKPOINT_TIMES, TEAMS
from dev.stubs.app import create_app
from dev.stubs.clock import ReplayClock
from dev.stubs.state import StubState


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.stubs", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--checkpoint", choices=CHECKPOINT_TIMES, required=True)
    parser.add_argument("--paused", action="store_true", help="start with the replay clock stopped")
    parser.add_argument(
        "--portrait-team-ids",
        type=int,
        nargs="*",
        default=TEAMS,
        help="teams whose players have portraits (default: all)",
    )
    arguments = parser.parse_args()
    clock = ReplayClock(CHECKPOINT_TIMES[arguments.checkpoint], is_paused=arguments.paused)
    uvicorn.run(
        create_app(StubState(clock, set(arguments.portrait_team_ids))),
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        timeout_graceful_shutdown=1,
    )


if __name__ == "__main__":
    main()
