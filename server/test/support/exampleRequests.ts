import { buildNumberRecord, buildResultRecord } from './syncClient.js';

const UUID = '5b0c1a52-6f0e-4c1b-9d58-0d3f6a7e2c11';
const ALERT_CRITERIA = {
  sport: 'run',
  homeLat: 53.4871,
  homeLon: -2.2374,
  filter: { distanceBand: 'half', maxTravelKm: 80, months: [4], surface: 'road' },
};

export const EXAMPLE_DISPUTE = {
  id: UUID,
  targetType: 'prediction',
  targetId: 'r_102',
  targetLabel: 'Spring Half',
  note: 'Confidential remark',
  values: [{ label: 'Range', value: '1:44:00–1:50:00' }],
  createdAt: '2027-01-10T08:00:00.000Z',
};

/** A valid request for each operation id. */
export const EXAMPLE_REQUESTS = {
  requestCode: { body: { email: 'confidential@example.com' } },
  verifyCode: { body: { email: 'confidential@example.com', code: '907755' } },
  searchRaces: {
    query: {
      sport: 'run',
      query: 'confidential',
      band: 'half',
      dateFrom: '2027-01-11',
      dateTo: '2027-12-31',
      lat: 53.4871,
      lon: -2.2374,
      maxKm: 300,
      surface: 'road',
    },
  },
  getRace: { params: { id: 'confidential' } },
  getRaceBatch: { body: { ids: ['confidential'] } },
  syncRecords: {
    body: {
      cursor: '0',
      timeZone: 'Europe/London',
      records: [buildNumberRecord(), buildResultRecord('Confidential note')],
    },
  },
  sendChatMessage: {
    body: {
      text: 'add the confidential half',
      trackedRaceIds: ['r_102'],
      sport: 'run',
      unitSystem: 'metric',
      today: '2027-01-11',
      lat: 53.4871,
      lon: -2.2374,
    },
  },
  listAlerts: { query: { timeZone: 'Europe/London' } },
  createAlert: { body: { id: UUID, ...ALERT_CRITERIA, timeZone: 'Europe/London' } },
  updateAlert: { params: { id: UUID }, body: { ...ALERT_CRITERIA, active: true } },
  deleteAlert: { params: { id: UUID } },
  registerPushToken: { body: { pushToken: 'confidential-push-token' } },
  createDispute: { body: EXAMPLE_DISPUTE },
  listDisputes: {},
  getEntitlement: {},
  submitReceipt: { body: { receipt: 'dev-season:2028-01-11T00:00:00.000Z' } },
  getHealth: {},
  signOut: {},
  deleteAccount: {},
};

export function sendRequest(client, endpoint, { params, query = {}, body }) {
  // Query strings and paths are UTF-8, which cannot encode an unpaired surrogate.
  const path = endpoint.path.replace(':id', () => encodeURIComponent(String(params?.id).toWellFormed()));
  const payload = typeof body === 'string' ? body : JSON.stringify(body);
  return client[endpoint.method](`${path}?${new URLSearchParams(query)}`)
    .type('json')
    .send(payload);
}
