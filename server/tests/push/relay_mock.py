"""Follows gorush's pushHandler (router/server.go) and LogPushEntry (logx/log.go) in sync mode."""

import asyncio

from aiohttp import web

MAX_NOTIFICATION_COUNT = 100
RELAY_TOKEN = "relay-token"


class RelayMock:
    def __init__(self):
        self.notifications = []
        self.errors_by_token = {}
        self.override_response = None
        self.is_responding = asyncio.Event()
        self.is_responding.set()
        self.app = web.Application()
        self.app.router.add_post("/api/push", self._handle_push)

    async def _handle_push(self, request):
        if request.headers.get("Authorization") != f"Bearer {RELAY_TOKEN}":
            return web.json_response({"code": 401, "message": "Unauthorized"}, status=401)
        notifications = (await request.json())["notifications"]
        await self.is_responding.wait()
        if self.override_response is not None:
            return self.override_response
        has_targets = all(item["tokens"] and item["platform"] for item in notifications)
        if not 0 < len(notifications) <= MAX_NOTIFICATION_COUNT or not has_targets:
            return web.json_response({"code": 400, "message": "Bad request"}, status=400)
        self.notifications.extend(notifications)
        logs = [
            {
                "notif_id": item["notif_id"],
                "type": "failed-push",
                "platform": "ios" if item["platform"] == 1 else "android",
                # log.hide_token is on by default.
                "token": "*" * len(token),
                "message": item.get("message", ""),
                "error": self.errors_by_token[token],
            }
            for item in notifications
            for token in item["tokens"]
            if token in self.errors_by_token
        ]
        return web.json_response({"success": "ok", "counts": len(notifications), "logs": logs})
