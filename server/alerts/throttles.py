from rest_framework.throttling import AnonRateThrottle, UserRateThrottle


class AddressThrottle(AnonRateThrottle):
    """High enough for a stadium behind one address: 60,000 phones in ten minutes."""

    scope = "device_address"
    # The cache entry lists every request in the window, so a short window keeps it small.
    rate = "100/second"


class DeviceThrottle(UserRateThrottle):
    scope = "device"
    rate = "60/minute"
