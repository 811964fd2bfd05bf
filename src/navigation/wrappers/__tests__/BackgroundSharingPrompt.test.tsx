import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { useSettingsStore } from '../../../state/settingsStore';
import { pressButton } from '../../../tests/userActions';
import { BackgroundSharingPrompt } from '../BackgroundSharingPrompt';

const QUESTION = 'Share with screen off?';

beforeEach(() => jest.useFakeTimers());

describe('BackgroundSharingPrompt', () => {
  it.each([
    ['Share with screen off', true],
    ['Not now', false],
  ])('should store the answer "%s" as %s', async (label, expectedValue) => {
    render(<BackgroundSharingPrompt />);

    await pressButton(label);

    expect(useSettingsStore.getState().isBackgroundSharingEnabled).toBe(expectedValue);
  });

  it.each([true, false])('should not ask again after the answer %s', (isEnabled) => {
    useSettingsStore.getState().setBackgroundSharingEnabled(isEnabled);

    render(<BackgroundSharingPrompt />);

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('should not treat Android Back as an answer', () => {
    render(<BackgroundSharingPrompt />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });
});
