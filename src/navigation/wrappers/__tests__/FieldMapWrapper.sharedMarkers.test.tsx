import { fireEvent, screen } from '@testing-library/react-native';

import { useSessionStore } from '../../../state/sessionStore';
import { useSharedMarkerStore } from '../../../state/sharedMarkerStore';
import { advanceTime } from '../../../tests/advanceTime';
import { apiMock, getRequestBodies, getRequests } from '../../../tests/apiMock';
import { fillField, pressButton } from '../../../tests/userActions';
import { pressAndWait, pressMap, renderFieldMap } from './renderFieldMap';

const MARKERS_URL = '/operations/operation-1/shared-markers';
const ENEMY_MARKER = {
  id: 'marker-1',
  forceId: 'blue',
  kind: 'enemy',
  lat: 49.601,
  lng: 14.2,
  note: null,
  authorPlayerNumber: 2,
  authorCallsign: 'Juno',
  createdAt: '2026-06-06T09:56:00Z',
  expiresAt: '2026-06-06T10:01:00Z',
};

describe('sharing a marker', () => {
  beforeEach(async () => {
    apiMock.onPost(MARKERS_URL).reply(200, ENEMY_MARKER);
    await renderFieldMap();
  });

  it('should send the kind, the normalized note and the position of a long press', async () => {
    pressMap('longPress');
    fireEvent.press(screen.getByRole('radio', { name: 'Rally' }));
    await fillField('Note (optional)', '  old   mill ');

    await pressAndWait('Share marker');

    expect(getRequestBodies(MARKERS_URL)).toEqual([
      { id: expect.any(String), kind: 'rally', note: 'old mill', lat: 49.601, lng: 14.2 },
    ]);
  });

  it('should mark the target from its card', async () => {
    pressMap();
    await pressButton('Mark for your force');

    await pressAndWait('Share marker');

    expect(getRequestBodies(MARKERS_URL)).toMatchObject([
      { kind: 'enemy', note: null, lat: 49.601 },
    ]);
  });

  it('should close the sheet and draw the stored marker', async () => {
    pressMap('longPress');

    await pressAndWait('Share marker');

    expect(screen.queryByText('Mark for BLUE FORCE')).toBeNull();
    expect(screen.getByTestId('shared-marker')).toHaveAccessibleName('Enemy · 4 min ago');
  });

  it('should refuse a note of 41 characters', async () => {
    pressMap('longPress');
    await fillField('Note (optional)', 'x'.repeat(41));

    await pressAndWait('Share marker');

    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(getRequests(MARKERS_URL)).toEqual([]);
  });

  it('should report a failure that arrives after the sheet has closed', async () => {
    apiMock
      .onPost(MARKERS_URL)
      .reply(() => new Promise((resolve) => setTimeout(() => resolve([400]), 5_000)));
    pressMap('longPress');
    await pressAndWait('Share marker');
    await pressButton('Hide');

    await advanceTime(5_000);

    expect(screen.getByText(/^Marker not shared/)).toBeOnTheScreen();
  });

  it('should repeat the identical request after a failure', async () => {
    apiMock.onPost(MARKERS_URL).networkError();
    pressMap('longPress');
    await fillField('Note (optional)', 'sniper');
    await pressAndWait('Share marker');
    const [firstBody] = getRequestBodies(MARKERS_URL);
    apiMock.resetHistory();

    await pressAndWait('Share marker');

    expect(getRequestBodies(MARKERS_URL)[0]).toEqual(firstBody);
  });
});

describe('a shared marker', () => {
  async function renderMarker(overrides = {}) {
    useSharedMarkerStore.getState().addSharedMarker({ ...ENEMY_MARKER, ...overrides });
    await renderFieldMap();
  }

  it('should disappear when it expires', async () => {
    await renderMarker();
    await advanceTime(50_000);
    expect(screen.getByTestId('shared-marker')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.queryByTestId('shared-marker')).toBeNull();
  });

  it('should open a card with its note, author and age', async () => {
    await renderMarker({ note: '3 on the rim of the quarry' });

    pressMap();

    expect(screen.getByText('3 on the rim of the quarry')).toBeOnTheScreen();
    expect(screen.getByText('Marked by Juno · 4 min ago')).toBeOnTheScreen();
  });

  it('should become the target on Set as target', async () => {
    await renderMarker({ lat: 49.6011 });
    pressMap();

    await pressButton('Set as target');

    expect(useSessionStore.getState().session.target).toEqual({ lat: 49.6011, lng: 14.2 });
  });

  it('should disappear once the server has deleted it', async () => {
    apiMock.onDelete(`${MARKERS_URL}/marker-1`).reply(204);
    await renderMarker();
    pressMap();

    await pressAndWait('Delete marker');

    expect(screen.queryByTestId('shared-marker')).toBeNull();
  });

  it('should not be deletable if it belongs to another force', async () => {
    await renderMarker({ forceId: 'red' });

    pressMap();

    expect(screen.getByText(/^Marked by/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete marker' })).toBeNull();
  });
});
