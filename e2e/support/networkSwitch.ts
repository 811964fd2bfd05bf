import type { BrowserContext, WebSocketRoute } from '@playwright/test';

/** Returns a switch for airplane mode. `context.setOffline` alone leaves WebSockets open. */
export async function installNetworkSwitch(
  context: BrowserContext
): Promise<(isOffline: boolean) => Promise<void>> {
  const openSockets: WebSocketRoute[] = [];
  let isNetworkDown = false;

  // Without this API, which the headless shell never updates, NetInfo follows "online" events.
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));

  await context.routeWebSocket(/socket\.io/, async (socket) => {
    if (isNetworkDown) {
      await socket.close();
    } else {
      openSockets.push(socket, socket.connectToServer());
    }
  });

  return async (isOffline) => {
    isNetworkDown = isOffline;
    if (isOffline) {
      await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
    }
    await context.setOffline(isOffline);
  };
}
