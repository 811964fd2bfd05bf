import { fireEvent, screen } from '@testing-library/react-native';

import { useSettingsStore } from '../../../state/settingsStore';
import { renderWithServices } from '../../../tests/renderWithServices';
import { SettingsWrapper } from '../SettingsWrapper';

function renderSettings() {
  renderWithServices(<SettingsWrapper navigation={{ goBack: jest.fn() }} />);
}

describe.each([
  ['Share with screen off', 'isBackgroundSharingEnabled'],
  ['Keep screen on', 'isKeepAwakeEnabled'],
])('the "%s" switch', (name, settingName) => {
  it('should be off on a fresh install', () => {
    renderSettings();

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  it('should show the stored value', () => {
    useSettingsStore.setState({ [settingName]: true });

    renderSettings();

    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  it.each([
    [false, true],
    [true, false],
  ])('should change the stored value from %s to %s', (initialValue, expectedValue) => {
    useSettingsStore.setState({ [settingName]: initialValue });
    renderSettings();

    fireEvent.press(screen.getByRole('switch', { name }));

    expect(useSettingsStore.getState()[settingName]).toBe(expectedValue);
  });
});
