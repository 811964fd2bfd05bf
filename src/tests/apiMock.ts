/** Answers the requests of every axios instance. Only device registration is answered by default. */

import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

export const apiMock = new AxiosMockAdapter(axios);

export function getRequests(url: string) {
  return apiMock.history.filter((request) => request.url === url);
}

/** Registrations yield `token-1`, `token-2` and so on. */
export function resetApiMock() {
  apiMock.reset();
  apiMock
    .onPost('/auth/device')
    .reply(() => [200, { uid: 'uid-1', token: `token-${getRequests('/auth/device').length}` }]);
}

export function getRequestBodies(url: string, method?: string) {
  return getRequests(url)
    .filter((request) => (method ? request.method === method : request.data !== undefined))
    .map((request) => JSON.parse(request.data));
}
