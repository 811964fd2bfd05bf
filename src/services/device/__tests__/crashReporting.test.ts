/** Runs the real Sentry SDK with a transport that captures what it would send. */

import { AxiosError } from 'axios';

const DSN = 'http://public@sentry.test/1';
const SENSITIVE_VALUES = {
  lat: 49.600123,
  lng: -14.200456,
  latE6: 49600123,
  mgrs: '33U VQ 42192 94465',
  token: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJ1aWQifQ.c2lnbmF0dXJl',
  deviceId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  passwordHash: '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08',
};
const SENSITIVE_JSON = JSON.stringify(SENSITIVE_VALUES);

const mockSendEnvelope = jest.fn(async () => ({}));

jest.mock('@sentry/react-native', () => {
  const Sentry = jest.requireActual('@sentry/react-native');
  const testOptions = {
    transport: () => ({ send: mockSendEnvelope, flush: async () => true }),
    // This development-only integration asks Metro to symbolicate each stack trace.
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
    // Outside Hermes, the SDK would replace Promise with a polyfill that fake timers stall.
    patchGlobalPromise: false,
  };
  return { ...Sentry, init: (options) => Sentry.init({ ...options, ...testOptions }) };
});

// Importing the SDK starts an interval, so the clock is faked first.
jest.useFakeTimers();
const Sentry = require('@sentry/react-native');
const { reportCrash, startCrashReporting } = require('../crashReporting');

async function captureEvent(error, componentStack = null) {
  mockSendEnvelope.mockClear();
  reportCrash(error, componentStack);
  await jest.advanceTimersByTimeAsync(100);
  const [envelope] = mockSendEnvelope.mock.lastCall;
  const [, items] = envelope;
  const [, event] = items[0];
  return event;
}

function findSensitiveValues(event) {
  const json = JSON.stringify(event);
  return Object.values(SENSITIVE_VALUES).filter((value) => json.includes(String(value)));
}

afterEach(() => Sentry.getCurrentScope().setClient(undefined));

describe('without a DSN', () => {
  it('should not start the SDK', () => {
    startCrashReporting(null);

    expect(Sentry.getClient()).toBeUndefined();
  });
});

describe('with a DSN', () => {
  beforeEach(() => startCrashReporting(DSN));

  it('should report the error with its stack trace and component stack', async () => {
    const event = await captureEvent(new TypeError('Unexpected status 500'), 'in FieldMapScreen');

    expect(event).toMatchObject({
      exception: {
        values: [
          { type: 'TypeError', value: 'Unexpected status 500', stacktrace: expect.any(Object) },
        ],
      },
      contexts: { react: { componentStack: 'in FieldMapScreen' } },
    });
  });

  it.each([
    ["an error's message", new Error(`Invalid ${Object.values(SENSITIVE_VALUES).join(' and ')}`)],
    ["an error's cause", new Error('Join failed', { cause: new Error(SENSITIVE_JSON) })],
    ['a thrown object', SENSITIVE_VALUES],
    ['a thrown string', SENSITIVE_JSON],
    [
      "an axios error's request",
      new AxiosError('Network Error', 'ERR_NETWORK', {
        headers: { Authorization: `Bearer ${SENSITIVE_VALUES.token}` },
        data: SENSITIVE_JSON,
      }),
    ],
  ])('should send no sensitive value from %s', async (_description, error) => {
    expect(findSensitiveValues(await captureEvent(error))).toEqual([]);
  });

  it('should send no sensitive value from a breadcrumb', async () => {
    Sentry.addBreadcrumb({ category: 'console', message: SENSITIVE_JSON });

    expect(findSensitiveValues(await captureEvent(new Error('Render failed')))).toEqual([]);
  });

  it('should configure the native SDKs to keep no breadcrumbs', () => {
    expect(Sentry.getClient().getOptions()).toMatchObject({
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
    });
  });

  it('should configure the native SDKs to keep one unsent report', () => {
    expect(Sentry.getClient().getOptions().maxCacheItems).toBe(1);
  });
});
