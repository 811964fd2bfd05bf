import { fireEvent, render, screen } from '@testing-library/react-native';

import { LocationAccessSheet } from '../LocationAccessSheet';

function renderSheet(access) {
  const callbacks = { onRequestAccess: jest.fn(), onOpenSettings: jest.fn() };
  render(<LocationAccessSheet access={access} {...callbacks} />);
  return callbacks;
}

describe('LocationAccessSheet', () => {
  it.each([null, 'granted'])('should render nothing when access is %s', (access) => {
    renderSheet(access);

    expect(screen.toJSON()).toBeNull();
  });

  it.each([
    ['denied', 'Location is needed to play'],
    ['approximate', 'Precise location is needed'],
    ['servicesOff', 'Location is turned off'],
  ])('should name the cause when access is %s', (access, expectedTitle) => {
    renderSheet(access);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each(['denied', 'approximate', 'servicesOff'])(
    'should open the system settings when access is %s',
    (access) => {
      const { onOpenSettings } = renderSheet(access);

      fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

      expect(onOpenSettings).toHaveBeenCalledTimes(1);
    }
  );

  it('should request access again after an unanswered system prompt', () => {
    const { onRequestAccess } = renderSheet('undetermined');

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(onRequestAccess).toHaveBeenCalledTimes(1);
  });
});
