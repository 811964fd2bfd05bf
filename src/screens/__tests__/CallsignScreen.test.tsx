import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../tests/userActions';
import { CallsignScreen } from '../CallsignScreen';

function renderScreen() {
  const onSave = jest.fn();
  render(<CallsignScreen onSave={onSave} />);
  return { onSave };
}

async function saveCallsign(text) {
  await fillField('Callsign', text);
  await pressButton('Save');
}

beforeEach(() => jest.useFakeTimers());

describe('CallsignScreen', () => {
  it.each([
    [' Viper-1 ', 'Viper-1'],
    ['狼王', '狼王'],
    ['Jose\u0301', 'Jos\u00E9'],
  ])('should save %j as %j', async (text, expectedCallsign) => {
    const { onSave } = renderScreen();

    await saveCallsign(text);

    expect(onSave.mock.calls).toEqual([[expectedCallsign]]);
  });

  it.each([
    ['   ', 'Enter a callsign.'],
    ['V', 'Use at least 2 characters.'],
    ['Abcdefghijklmnopq', 'Use at most 16 characters.'],
    ['Viper_1', "“_” isn't allowed. Use letters, digits, space or hyphen."],
  ])('should reject %j with "%s"', async (text, expectedMessage) => {
    const { onSave } = renderScreen();

    await saveCallsign(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(onSave).not.toHaveBeenCalled();
  });

  it('should save on Return', async () => {
    const { onSave } = renderScreen();
    await fillField('Callsign', 'Viper-1');

    await act(async () => fireEvent(screen.getByLabelText('Callsign'), 'submitEditing'));

    expect(onSave).toHaveBeenCalledWith('Viper-1');
  });

  it('should show no error before the first Save', async () => {
    renderScreen();

    await fillField('Callsign', 'V');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('should clear the error as soon as the callsign is corrected', async () => {
    renderScreen();
    await saveCallsign('V');

    await fillField('Callsign', 'Vi');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('should count the characters of the normalized callsign', async () => {
    renderScreen();

    await fillField('Callsign', ' Jose\u0301 ');

    expect(screen.getByText('4/16')).toBeOnTheScreen();
  });
});
