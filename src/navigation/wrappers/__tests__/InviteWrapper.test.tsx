import { screen, userEvent, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { useLiveOperationStore } from '../../../state/liveOperationStore';
import { apiMock } from '../../../tests/apiMock';
import { buildOperation, buildSnapshot } from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { pressButton } from '../../../tests/userActions';
import { InviteWrapper } from '../InviteWrapper';

jest.useFakeTimers();

const INVITES_URL = '/operations/operation-1/invites';

function mockInvites(blueToken = 'blue-token') {
  const items = [
    { forceId: 'blue', token: blueToken },
    { forceId: 'red', token: 'red-token' },
  ];
  apiMock.onGet(INVITES_URL).reply(200, { items });
}

function renderInvites(operationOverrides = {}) {
  const operation = buildOperation({ isCommander: true, ...operationOverrides });
  useLiveOperationStore.getState().applySnapshot(buildSnapshot({ operation }));
  return renderWithServices(<InviteWrapper navigation={{ goBack: jest.fn() }} />);
}

async function expectCodeWithToken(token) {
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`http://api.test/invite#${token}`)
  );
}

async function replaceCode() {
  await expectCodeWithToken('blue-token');
  await pressButton('Replace code');
  await pressButton('Replace');
}

describe('InviteWrapper', () => {
  beforeEach(() => mockInvites());

  it("should draw the selected force's link", async () => {
    renderInvites();

    await userEvent.press(screen.getByRole('tab', { name: 'RED FORCE' }));

    await expectCodeWithToken('red-token');
  });

  it('should share a message that names the force and ends with the link', async () => {
    const { device } = renderInvites();
    await expectCodeWithToken('blue-token');

    await pressButton('Share link');

    expect(device.shareText).toHaveBeenCalledWith(
      'Join BLUE FORCE in Pine Ridge on Squadgrid: http://api.test/invite#blue-token'
    );
  });

  it('should replace nothing before the confirmation', async () => {
    renderInvites();
    await expectCodeWithToken('blue-token');

    await pressButton('Replace code');
    await pressButton('Cancel');

    expect(apiMock.history.post.map(({ url }) => url)).not.toContain(INVITES_URL);
  });

  it('should draw the new code although reloading the list fails', async () => {
    apiMock.onPost(INVITES_URL, { forceId: 'blue', token: 'blue-token' }).reply(() => {
      apiMock.onGet(INVITES_URL).networkError();
      return [200, { forceId: 'blue', token: 'new-token' }];
    });
    renderInvites();

    await replaceCode();

    await expectCodeWithToken('new-token');
  });

  it('should draw the new code although the response to Replace is lost', async () => {
    apiMock.onPost(INVITES_URL).reply(() => {
      mockInvites('new-token');
      return [504];
    });
    renderInvites();

    await replaceCode();

    await expectCodeWithToken('new-token');
  });

  it('should load the codes on Retry', async () => {
    apiMock.onGet(INVITES_URL).networkError();
    renderInvites();
    await screen.findByText("Couldn't load the invites");
    mockInvites();

    await pressButton('Retry');

    await expectCodeWithToken('blue-token');
  });

  it('should warn that locked forces admit nobody new', async () => {
    renderInvites({ areForcesLocked: true });

    expect(await screen.findByText(/^Forces are locked/)).toBeOnTheScreen();
  });
});
