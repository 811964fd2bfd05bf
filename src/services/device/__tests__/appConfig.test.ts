import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readAppConfig } from '../appConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function readConfigFrom(expoConfig) {
  Constants.expoConfig = expoConfig;
  return readAppConfig();
}

describe('readAppConfig', () => {
  it("should prefer the configured API URL to Metro's host", () => {
    const { apiUrl } = readConfigFrom({
      hostUri: '192.168.1.20:8081',
      extra: { apiUrl: 'https://api.example.com' },
    });

    expect(apiUrl).toBe('https://api.example.com');
  });

  it("should find the development server on Metro's host", () => {
    const { apiUrl } = readConfigFrom({ hostUri: '192.168.1.20:8081', extra: { apiPort: '8010' } });

    expect(apiUrl).toBe('http://192.168.1.20:8010');
  });

  it('should trim the configured API URL', () => {
    const { apiUrl } = readConfigFrom({ extra: { apiUrl: ' http://10.0.0.5:8000 ' } });

    expect(apiUrl).toBe('http://10.0.0.5:8000');
  });

  it.each([undefined, '', 'api.example.com', 'localhost:8000'])(
    'should have no API URL in a release build configured with %p',
    (apiUrl) => {
      expect(readConfigFrom({ extra: { apiUrl } }).apiUrl).toBeNull();
    }
  );

  it("should count only this platform's Maps key", () => {
    const { hasMapsKey } = readConfigFrom({ extra: { hasMapsKey: { android: true, ios: false } } });

    expect(hasMapsKey).toBe(Platform.select({ android: true, ios: false }));
  });
});
