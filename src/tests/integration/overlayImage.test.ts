/** From the overlay in a snapshot or event to the image file on the phone, and its deletion. */

import { act } from '@testing-library/react-native';

import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { apiMock, getRequests } from '../apiMock';
import { buildOperation, buildOverlay, buildSnapshot } from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { renderLiveSession } from './renderLiveSession';

const FIRST_OVERLAY = buildOverlay({ imagePath: '/images/first.png' });
const SECOND_OVERLAY = buildOverlay({ imagePath: '/images/second.png' });
const IMAGE_CONTENT = new ArrayBuffer(4);

function buildSnapshotWithOverlay(overlay) {
  return buildSnapshot({ operation: buildOperation({ overlay }) });
}

async function joinWithOverlay(device = createFakeDevice()) {
  const snapshot = buildSnapshotWithOverlay(FIRST_OVERLAY);
  const session = await renderLiveSession({ device, snapshot });
  await advanceTime(100);

  async function deliverEvent(eventName, payload) {
    act(() => session.socket.deliverEvent(eventName, payload));
    await advanceTime(100);
  }
  return { ...session, deliverEvent, getFileNames: device.imageCache.getFileNames };
}

beforeEach(() => {
  jest.useFakeTimers();
  apiMock.onGet('/images/first.png').reply(200, IMAGE_CONTENT);
  apiMock.onGet('/images/second.png').reply(200, IMAGE_CONTENT);
});

describe('downloading', () => {
  it('should provide a local file', async () => {
    const { getOverlayImage } = await joinWithOverlay();

    expect(getOverlayImage()).toMatchObject({ status: 'ready', uri: 'file:///cache/first.png' });
  });

  it('should report progress', async () => {
    apiMock
      .onGet('/images/first.png')
      .reply(({ onDownloadProgress }) => new Promise(() => onDownloadProgress({ progress: 0.4 })));

    const { getOverlayImage } = await joinWithOverlay();

    expect(getOverlayImage()).toMatchObject({ status: 'loading', progress: 0.4 });
  });

  it('should renew an expired token', async () => {
    apiMock
      .onGet('/images/first.png')
      .reply(({ headers }) => [headers.Authorization === 'Bearer token-2' ? 200 : 401]);

    const { getOverlayImage } = await joinWithOverlay();

    expect(getOverlayImage().status).toBe('ready');
  });

  it('should not be repeated when only the settings change', async () => {
    const { deliverEvent } = await joinWithOverlay();

    await deliverEvent('overlay', { ...FIRST_OVERLAY, opacity: 0.8 });

    expect(getRequests('/images/first.png')).toHaveLength(1);
  });

  it('should not be repeated after a restart', async () => {
    const device = createFakeDevice();
    await device.imageCache.writeImage('first.png', IMAGE_CONTENT);

    await joinWithOverlay(device);

    expect(getRequests('/images/first.png')).toHaveLength(0);
  });

  it('should follow an overlay that changed while the phone was offline', async () => {
    const { socket, completeJoin, getOverlayImage } = await joinWithOverlay();
    act(() => socket.dropConnection());

    completeJoin(buildSnapshotWithOverlay(SECOND_OVERLAY));
    await advanceTime(100);

    expect(getOverlayImage().uri).toBe('file:///cache/second.png');
  });
});

describe('a failed download', () => {
  let session;

  beforeEach(async () => {
    apiMock.onGet('/images/first.png').networkError();
    session = await joinWithOverlay();
    apiMock.onGet('/images/first.png').reply(200, IMAGE_CONTENT);
  });

  it('should be reported', () => {
    expect(session.getOverlayImage()).toMatchObject({ status: 'failed', uri: null });
  });

  it('should be repeated on retry', async () => {
    act(() => session.getOverlayImage().retry());
    await advanceTime(100);

    expect(session.getOverlayImage().status).toBe('ready');
  });

  it('should be repeated after a reconnect', async () => {
    act(() => session.socket.dropConnection());
    session.completeJoin();
    await advanceTime(100);

    expect(session.getOverlayImage().status).toBe('ready');
  });
});

describe('the cached file', () => {
  it('should be replaced by a new image', async () => {
    const { deliverEvent, getFileNames } = await joinWithOverlay();

    await deliverEvent('overlay', SECOND_OVERLAY);

    expect(getFileNames()).toEqual(['second.png']);
  });

  it.each([null, undefined])('should be deleted by an overlay event of %p', async (payload) => {
    const { deliverEvent, getFileNames } = await joinWithOverlay();

    await deliverEvent('overlay', payload);

    expect(getFileNames()).toEqual([]);
  });

  it('should be deleted when the operation ends', async () => {
    const { deliverEvent, getFileNames } = await joinWithOverlay();

    await deliverEvent('ended', { operationId: 'operation-1' });

    expect(getFileNames()).toEqual([]);
  });

  it('should be deleted on Leave', async () => {
    const { getFileNames } = await joinWithOverlay();

    act(() => useSessionStore.getState().leaveSession());

    expect(getFileNames()).toEqual([]);
  });
});
