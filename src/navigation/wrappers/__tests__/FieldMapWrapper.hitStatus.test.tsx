import { screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../../tests/apiMock';
import { buildPlayer, buildSnapshot } from '../../../tests/factories';
import { pressAndWait, renderFieldMap } from './renderFieldMap';

const HIT_STATUS_URL = '/operations/operation-1/players/me/hit-status';

describe('hit status', () => {
  it('should toggle with one tap each way', async () => {
    apiMock.onPut(HIT_STATUS_URL).reply(200);
    await renderFieldMap();

    await pressAndWait("I'm hit");
    await pressAndWait("I'm back in play");

    expect(getRequestBodies(HIT_STATUS_URL)).toEqual([{ isHit: true }, { isHit: false }]);
  });

  it('should stay in play and offer Retry when the request fails', async () => {
    apiMock.onPut(HIT_STATUS_URL).networkError();
    await renderFieldMap();

    await pressAndWait("I'm hit");

    expect(screen.queryByText('Your team sees you as hit')).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("should appear on a teammate's marker", async () => {
    const players = [
      buildPlayer(),
      buildPlayer({ playerNumber: 2, displayCallsign: 'Rook', isHit: true }),
    ];

    await renderFieldMap({ snapshot: buildSnapshot({ players }) });

    expect(screen.getByTestId('player-marker')).toHaveAccessibleName('Rook · Hit');
  });
});
