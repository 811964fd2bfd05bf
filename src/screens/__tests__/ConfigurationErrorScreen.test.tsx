import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ConfigurationErrorScreen } from '../ConfigurationErrorScreen';

describe('ConfigurationErrorScreen', () => {
  it('should name API_URL when the server address is missing', () => {
    render(<ConfigurationErrorScreen missingSetting="apiUrl" />);

    expect(screen.getByText('API_URL')).toBeOnTheScreen();
  });

  it('should name the Maps key variable of the current platform', () => {
    const expectedVariableName = {
      android: 'GOOGLE_MAPS_ANDROID_API_KEY',
      ios: 'GOOGLE_MAPS_IOS_API_KEY',
    }[Platform.OS];

    render(<ConfigurationErrorScreen missingSetting="mapsKey" />);

    expect(screen.getByText(expectedVariableName)).toBeOnTheScreen();
  });
});
