from contextlib import closing, suppress
from queue import Empty
from threading import Event

import httpx
from socketio.exceptions import SocketIOError

from tests.support.live_client import EVENT_TIMEOUT_SECONDS, LiveClient

RECONNECT_DELAY_SECONDS = 0.5


class LiveState:
    """Keeps device state as the app does: it fetches only after a connect or an `invalidate`, and never polls."""

    def __init__(self, account, device_ids):
        self._account = account
        self._revisions = dict.fromkeys(device_ids, -1)
        self._stop_event = Event()
        self._client = LiveClient()
        self.channel_states = {}

    def run_until_stopped(self):
        while not self._stop_event.is_set():
            with suppress(SocketIOError, httpx.HTTPError, Empty):
                self._client.connect(self._account.harness.cluster.server_url, {"token": self._account.token})
                with closing(self._client):
                    self._apply_events()
            self._client = LiveClient()
            self._stop_event.wait(RECONNECT_DELAY_SECONDS)

    def request_stop(self):
        self._stop_event.set()
        self._client.events.put(("disconnect", {}))

    def _apply_events(self):
        is_subscribed = False
        while True:
            match self._client.events.get(timeout=EVENT_TIMEOUT_SECONDS):
                case ("disconnect" | "connect_error", _):
                    return
                case ("heartbeat", _) if not is_subscribed:
                    is_subscribed = True
                    self._fetch_devices()
                case ("invalidate", {"resource": "all"}):
                    self._fetch_devices()
                case ("deviceState", event):
                    self._store_state(event["deviceId"], event["status"]["revision"], event["channelStates"])

    def _fetch_devices(self):
        for device_id in self._revisions:
            device = self._account.call_api("GET", f"/devices/{device_id}").json()
            self._store_state(device_id, device["revision"], [channel["state"] for channel in device["channels"]])

    def _store_state(self, device_id, revision, channel_states):
        if revision > self._revisions[device_id]:
            self._revisions[device_id] = revision
            self.channel_states.update({state["channelId"]: state for state in channel_states})
