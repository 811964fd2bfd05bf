"""Periodic passes that keep stored positions and presence current."""

from app.context import AppContext
from app.realtime.hub import RealtimeHub
from app.services.alert_positions import update_sos_positions
from app.services.presence import mark_stale_players, save_positions


async def save_buffered_positions(context: AppContext, hub: RealtimeHub) -> None:
    async with hub.positions.save_lock:
        positions = hub.positions.list_unsaved()
        if not positions:
            return
        async with context.open_session() as session:
            reactivated_players = await save_positions(context, session, positions)
            hub.positions.mark_saved(positions)
            hub.publish_presence_changes(reactivated_players)


async def check_presence(context: AppContext, hub: RealtimeHub) -> None:
    # After a database outage, only the buffer shows who kept sending.
    await save_buffered_positions(context, hub)
    async with context.open_session() as session:
        hub.publish_presence_changes(await mark_stale_players(context, session))
        for operation_id in await update_sos_positions(session):
            hub.operation_feed.queue_alerts(operation_id)
    await hub.connections.sync_rooms(hub.connections.list_joined())
