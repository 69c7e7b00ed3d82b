class FeedError(Exception):
    """The feed could not be downloaded or is not RSS or Atom."""
