import { AxiosError } from 'axios';

import { buildErrorResponse } from '../../../tests/factories';
import { getApiError, getErrorMessage, isTransientError } from '../errors';

const TIMEOUT_ERROR = new AxiosError('timeout of 10000ms exceeded', 'ECONNABORTED');

function buildHttpError(status, data, headers = {}) {
  return new AxiosError('Request failed', undefined, undefined, null, { status, data, headers });
}

describe('getApiError', () => {
  it('should read the code and Retry-After', () => {
    const error = buildHttpError(429, buildErrorResponse('locked_out'), { 'retry-after': '42' });

    expect(getApiError(error)).toMatchObject({ code: 'locked_out', retryAfterSeconds: 42 });
  });

  it.each([
    ['a timeout', TIMEOUT_ERROR],
    ["a proxy's HTML page", buildHttpError(502, '<h1>Bad Gateway</h1>')],
    ['a programming error', new TypeError('undefined is not a function')],
  ])('should return null for %s', (_description, error) => {
    expect(getApiError(error)).toBeNull();
  });
});

describe('getErrorMessage', () => {
  it.each([
    ['Wrong password', buildHttpError(403, buildErrorResponse('wrong_password'))],
    ["Can't reach the server. Check your connection.", TIMEOUT_ERROR],
    ['Something went wrong. Try again.', buildHttpError(409, buildErrorResponse('newer_code'))],
  ])('should return "%s"', (expectedMessage, error) => {
    expect(getErrorMessage(error)).toBe(expectedMessage);
  });
});

describe('isTransientError', () => {
  it.each([
    ['a timeout', true, TIMEOUT_ERROR],
    ['status 503', true, buildHttpError(503, '')],
    ['status 429', false, buildHttpError(429, '')],
    ['a programming error', false, new TypeError('undefined is not a function')],
  ])('should classify %s as %s', (_description, expected, error) => {
    expect(isTransientError(error)).toBe(expected);
  });
});
