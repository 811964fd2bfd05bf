import { apiMock, getRequestBodies } from '../../../tests/apiMock';
import { buildErrorResponse } from '../../../tests/factories';
import { createFakeDevice } from '../../../tests/fakeDevice';
import { createServices } from '../../createServices';

function createClient({ device = createFakeDevice(), deviceId = 'device-1' } = {}) {
  return createServices({ device, apiUrl: 'http://api.test', deviceId }).apiClient;
}

function acceptOnlyToken(token) {
  apiMock
    .onAny('/operations')
    .reply(({ headers, data }) =>
      headers.Authorization === `Bearer ${token}`
        ? [200, data]
        : [401, buildErrorResponse('invalid_token')]
    );
}

function getRegisteredDeviceIds() {
  return getRequestBodies('/auth/device').map(({ deviceId }) => deviceId);
}

describe('apiClient', () => {
  beforeEach(() => {
    apiMock.onGet('/operations/operation-1').reply(200);
  });

  it('should time out after 10 s', async () => {
    const response = await createClient().get('/operations/operation-1');

    expect(response.config.timeout).toBe(10_000);
  });

  it('should register once for concurrent first requests', async () => {
    acceptOnlyToken('token-1');
    const client = createClient();

    await Promise.all([client.get('/operations'), client.get('/operations')]);

    expect(getRegisteredDeviceIds()).toEqual(['device-1']);
  });

  it('should register again after a failed registration', async () => {
    const client = createClient();
    apiMock.onPost('/auth/device').networkError();
    await expect(client.get('/operations/operation-1')).rejects.toThrow('Network Error');
    apiMock.onPost('/auth/device').reply(200, { uid: 'uid-1', token: 'token-1' });

    await expect(client.get('/operations/operation-1')).resolves.toMatchObject({ status: 200 });
  });

  describe('with an expired token', () => {
    it('should repeat the request with its body', async () => {
      acceptOnlyToken('token-2');

      const response = await createClient().post('/operations', { name: 'Pine Ridge' });

      expect(response.data).toEqual({ name: 'Pine Ridge' });
    });

    it('should re-register the same deviceId once for concurrent requests', async () => {
      acceptOnlyToken('token-2');
      const client = createClient();

      await Promise.all([client.get('/operations'), client.get('/operations')]);

      expect(getRegisteredDeviceIds()).toEqual(['device-1', 'device-1']);
    });

    it('should stop after a second 401', async () => {
      acceptOnlyToken('token-3');

      await expect(createClient().get('/operations')).rejects.toMatchObject({
        response: { status: 401 },
      });
    });
  });

  describe('after a restart', () => {
    let device;

    beforeEach(async () => {
      device = createFakeDevice();
      await createClient({ device }).get('/operations/operation-1');
      apiMock.resetHistory();
    });

    it('should use the stored token', async () => {
      await createClient({ device }).get('/operations/operation-1');

      expect(getRegisteredDeviceIds()).toEqual([]);
    });

    it('should ignore a token stored for another deviceId', async () => {
      await createClient({ device, deviceId: 'device-2' }).get('/operations/operation-1');

      expect(getRegisteredDeviceIds()).toEqual(['device-2']);
    });

    it('should keep the identity when the locked phone refuses secure storage', async () => {
      device.secureStorage.getItem.mockRejectedValue(new Error('User interaction is not allowed'));
      device.secureStorage.setItem.mockRejectedValue(new Error('User interaction is not allowed'));

      await createClient({ device }).get('/operations/operation-1');

      expect(getRegisteredDeviceIds()).toEqual(['device-1']);
    });
  });
});
