import { act, screen, waitFor } from '@testing-library/react-native';

import { useLiveOperationStore } from '../../../state/liveOperationStore';
import { useSessionStore } from '../../../state/sessionStore';
import { apiMock, getRequests } from '../../../tests/apiMock';
import { enterOperation } from '../../../tests/enterOperation';
import { buildForce, buildOperation, buildSnapshot, buildUnit } from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { pressButton } from '../../../tests/userActions';
import { OperationInfoWrapper } from '../OperationInfoWrapper';

const END_URL = '/operations/operation-1/end';

function renderInfo(operationOverrides = {}) {
  enterOperation(buildSnapshot({ operation: buildOperation(operationOverrides) }));
  renderWithServices(<OperationInfoWrapper navigation={{ goBack: jest.fn() }} />);
}

describe('counts', () => {
  it('should show the active count of each unit and their sum', () => {
    const units = [
      buildUnit({ activeCount: 3 }),
      buildUnit({ id: 'blue-beta', name: 'Beta', activeCount: 4 }),
    ];

    renderInfo({ forces: [buildForce({ units })] });

    expect(screen.getByLabelText('BLUE FORCE')).toHaveTextContent(
      /7 active.*Alpha3 active.*Beta4 active/
    );
  });

  it('should warn that the list is not live while offline', () => {
    renderInfo();

    act(() => useLiveOperationStore.getState().setConnectionStatus('offline'));

    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });
});

describe('End Operation', () => {
  it('should not be offered to a player', () => {
    renderInfo({ isCommander: false });

    expect(screen.queryByRole('button', { name: 'End Operation' })).toBeNull();
  });

  it('should send nothing when the confirmation is cancelled', async () => {
    renderInfo({ isCommander: true });
    await pressButton('End Operation');

    await pressButton('Cancel');

    expect(getRequests(END_URL)).toEqual([]);
  });

  it('should close the session once the server confirms', async () => {
    apiMock.onPost(END_URL).reply(204);
    renderInfo({ isCommander: true });
    await pressButton('End Operation');

    await pressButton('End');

    await waitFor(() =>
      expect(useSessionStore.getState()).toMatchObject({
        session: null,
        exitNotice: { reason: 'ended' },
      })
    );
  });

  it('should keep the session and offer Retry when the request fails', async () => {
    apiMock.onPost(END_URL).networkError();
    renderInfo({ isCommander: true });
    await pressButton('End Operation');

    await pressButton('End');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(useSessionStore.getState().session).not.toBeNull();
  });
});
