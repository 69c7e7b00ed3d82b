import json

import httpx


class FakeRelay:
    """A respx side effect that answers as gorush does with `core.sync` on."""

    def __init__(self):
        self.notifications = []
        self.deliveries = []
        self.errors_by_token = {}
        # A request that includes one of these tokens gets status 503.
        self.failing_request_tokens = set()

    def __call__(self, request):
        notifications = json.loads(request.content)["notifications"]
        self.notifications += notifications
        pushes = [(token, item) for item in notifications for token in item["tokens"]]
        if any(token in self.failing_request_tokens for token, _ in pushes):
            return httpx.Response(503)
        self.deliveries += [push for push in pushes if push[0] not in self.errors_by_token]
        logs = [
            {"type": "failed-push", "token": token, "error": self.errors_by_token[token]}
            for token, _ in pushes
            if token in self.errors_by_token
        ]
        return httpx.Response(200, json={"success": "ok", "counts": len(pushes), "logs": logs})

    def list_received_types(self, device):
        return [
            item["data"].get("body", item["data"])["type"]
            for token, item in self.deliveries
            if token == device.token
        ]
