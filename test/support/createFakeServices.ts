import type { Services } from '../../src/services/Services';

export const TEST_API_URL = process.env.TEST_API_URL;

/** A receipt that the dev server accepts as Season until `expiresAt`. */
export function buildSeasonReceipt(expiresAt = new Date(Date.now() + 365 * 86_400_000)) {
  return `dev-season:${expiresAt.toISOString()}`;
}

/** Services for the test server. Every function is a `jest.fn`, so a test can change or inspect it. */
export function createFakeServices(overrides: Partial<Services> = {}) {
  let storedToken = null;
  return {
    apiBaseUrl: TEST_API_URL,
    tokenStore: {
      getToken: jest.fn(async () => storedToken),
      setToken: jest.fn(async (token) => {
        storedToken = token;
      }),
      deleteToken: jest.fn(async () => {
        storedToken = null;
      }),
    },
    billing: {
      getOffer: jest.fn(async () => ({ status: 'available', offer: { priceText: '£29.99', billingPeriod: 'year' } })),
      purchase: jest.fn(async () => ({ status: 'purchased', receipt: buildSeasonReceipt() })),
      restore: jest.fn(async () => ({ status: 'none' })),
      entitlement: jest.fn(async () => ({ status: 'none' })),
    },
    push: {
      requestPermission: jest.fn(async () => 'granted'),
      register: jest.fn(async () => ({ status: 'registered', pushToken: 'test-push-token' })),
      onReceive: jest.fn(() => jest.fn()),
    },
    crashReporter: { recordError: jest.fn() },
    locationService: { getCurrentLocation: jest.fn(async () => ({ status: 'denied' })) },
    speechRecognizer: { startDictation: jest.fn(async () => ({ status: 'denied' })) },
    fileSharer: { shareFile: jest.fn(async () => undefined) },
    CourseMap: null,
    ...overrides,
  };
}
