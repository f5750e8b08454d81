import asyncio

from stallwatch.game_server import GameServer
from stallwatch.realtime.connection import Connection
from stallwatch.realtime.hub import Hub, Subscriber
from stallwatch.signals import Channel


class FakeSocket:
    def __init__(self, *, is_stalled=False):
        self.is_stalled = is_stalled
        self.is_accepted = asyncio.Event()
        self.sent_messages = asyncio.Queue()

    async def accept(self):
        self.is_accepted.set()

    async def receive(self):
        await asyncio.Future()

    async def send_json(self, message):
        if self.is_stalled:
            await asyncio.Future()
        self.sent_messages.put_nowait(message)


async def test_stalled_socket_delays_no_other_socket():
    hub = Hub()
    sockets = [FakeSocket(is_stalled=True), FakeSocket()]
    async with asyncio.timeout(20), asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(hub.broadcast_market_changes(GameServer.RO))]
        for socket in sockets:
            connection = Connection(socket, hub=hub, session_factory=None, settings=None)
            tasks.append(task_group.create_task(connection.serve()))
            await socket.is_accepted.wait()

        hub.handle_signal(Channel.MARKET_CHANGED, "RO")

        assert await sockets[1].sent_messages.get() == {"type": "marketChanged", "server": "RO"}
        for task in tasks:
            task.cancel()


async def test_holds_market_changes_that_follow_a_broadcast():
    hub, subscriber = Hub(), Subscriber()
    hub.add_subscriber(subscriber)
    broadcasting = asyncio.create_task(hub.broadcast_market_changes(GameServer.RO))
    hub.handle_signal(Channel.MARKET_CHANGED, "RO")
    await subscriber.has_work.wait()
    subscriber.changed_servers.clear()

    for _ in range(10):
        hub.handle_signal(Channel.MARKET_CHANGED, "RO")
        await asyncio.sleep(0)
    broadcasting.cancel()

    assert subscriber.changed_servers == set()


def test_removed_subscriber_gets_no_signal():
    hub, subscriber = Hub(), Subscriber()
    hub.add_subscriber(subscriber)
    hub.assign_user(subscriber, "user-1")

    hub.remove_subscriber(subscriber)
    hub.handle_signal(Channel.INBOX_CHANGED, "user-1")

    assert not subscriber.has_work.is_set()
