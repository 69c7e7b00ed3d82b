class ImageRefusedError(Exception):
    """The URL or its content is unacceptable, so a retry cannot succeed."""


class ImageUnavailableError(Exception):
    """The host failed in a way that a retry may not repeat."""
