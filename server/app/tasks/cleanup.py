"""The periodic pass that refreshes counts, ends idle operations and applies retention."""

from app.context import AppContext
from app.realtime.hub import RealtimeHub
from app.services.lifecycle import end_idle_operations
from app.services.overlay_images import delete_expired_staged_images
from app.services.retention import delete_expired_records, erase_expired_positions


async def run_cleanup(context: AppContext, hub: RealtimeHub) -> None:
    hub.repeat_counts_and_alerts()
    async with context.open_session() as session:
        for operation_id in await end_idle_operations(context, session):
            await hub.publish_end(operation_id)
        for player in await erase_expired_positions(context, session):
            hub.player_feed.queue_update(player)
        await delete_expired_records(context, session)
        await delete_expired_staged_images(context, session)
