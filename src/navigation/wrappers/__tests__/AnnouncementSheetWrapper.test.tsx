import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionButton } from '../../../components/common';
import { useAlertStore } from '../../../state/alertStore';
import { apiMock, getRequestBodies } from '../../../tests/apiMock';
import { buildAlert } from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { fillField, pressButton } from '../../../tests/userActions';
import { AnnouncementSheetWrapper } from '../AnnouncementSheetWrapper';

jest.useFakeTimers();

const ALERTS_URL = '/operations/operation-1/alerts';

function SheetWithButton() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <ActionButton label="Announce" onPress={() => setIsVisible(true)} />
      <AnnouncementSheetWrapper
        operationId="operation-1"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

function getSentAlerts() {
  return getRequestBodies(ALERTS_URL);
}

async function sendMessage(message) {
  await fillField('Message', message);
  await pressButton('Send');
}

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
}

describe('AnnouncementSheetWrapper', () => {
  beforeEach(() => {
    apiMock.onPost(ALERTS_URL).reply(({ data }) => [200, buildAlert(JSON.parse(data))]);
    renderWithServices(<SheetWithButton />);
  });

  it('should send the "Cease fire" preset', async () => {
    await pressButton('Cease fire');
    await pressButton('Send');

    await waitForSheetToClose();
    expect(getSentAlerts()).toEqual([
      { id: expect.any(String), kind: 'announcement', message: 'Cease fire' },
    ]);
  });

  it('should not send a preset without Send', async () => {
    await pressButton('Cease fire');

    expect(getSentAlerts()).toEqual([]);
  });

  it('should refuse a blank message', async () => {
    await sendMessage('  ');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Type a message or choose one above.'
    );
  });

  it('should store the announcement without waiting for the socket', async () => {
    await sendMessage('Lunch at 13:00');

    await waitForSheetToClose();
    expect(useAlertStore.getState().alerts).toMatchObject([{ message: 'Lunch at 13:00' }]);
  });

  it('should keep the message after a failure', async () => {
    apiMock.onPost(ALERTS_URL).networkError();

    await sendMessage('Lunch at 13:00');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^It may not have been sent/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Lunch at 13:00');
  });

  it('should use one id for all automatic retries', async () => {
    apiMock.onPost(ALERTS_URL).timeout();

    await sendMessage('Lunch at 13:00');

    await screen.findByRole('alert');
    const [firstId, ...retryIds] = getSentAlerts().map(({ id }) => id);
    expect(retryIds).toEqual([firstId, firstId]);
  });

  it('should reuse the id when Send is pressed again after a lost response', async () => {
    apiMock.onPost(ALERTS_URL).timeout();
    await sendMessage('Cease fire');
    await screen.findByRole('alert');

    await pressButton('Send');

    await waitFor(() => expect(getSentAlerts()).toHaveLength(6));
    expect(new Set(getSentAlerts().map(({ id }) => id)).size).toBe(1);
  });

  it('should use a new id for a second announcement with the same text', async () => {
    await sendMessage('Cease fire');
    await waitForSheetToClose();
    await pressButton('Announce');

    await sendMessage('Cease fire');

    await waitForSheetToClose();
    expect(new Set(getSentAlerts().map(({ id }) => id)).size).toBe(2);
  });

  it('should not close while the request is pending', async () => {
    apiMock.onPost(ALERTS_URL).reply(() => new Promise(() => {}));

    await sendMessage('Lunch at 13:00');

    expect(await screen.findByRole('button', { name: 'Close', disabled: true })).toBeOnTheScreen();
  });

  it('should keep a draft when the sheet is closed', async () => {
    await fillField('Message', 'Lunch at');

    await pressButton('Close');
    await pressButton('Announce');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Lunch at');
  });

  it('should start empty after a message was sent', async () => {
    await sendMessage('Lunch at 13:00');
    await waitForSheetToClose();

    await pressButton('Announce');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});
