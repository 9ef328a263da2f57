import { describe, expect, it } from 'vitest';

import { rejectingReceiptVerifier } from '../src/billing/ReceiptVerifier.js';
import { createClient, setUpTestServer } from './support/testServer.js';

const server = await setUpTestServer();

const SEASON_RECEIPT = 'dev-season:2028-01-11T00:00:00.000Z';

const submitReceipt = (request, receipt) => request.post('/entitlement/receipts').send({ receipt });
const getEntitlement = async (request) => (await request.get('/entitlement').expect(200)).body;

describe('entitlement', () => {
  it('is free for a new account', async () => {
    const { request } = await server.signIn();

    expect(await getEntitlement(request)).toEqual({ tier: 'free' });
  });

  it('is Season after a verified receipt', async () => {
    const { request } = await server.signIn();

    const response = await submitReceipt(request, SEASON_RECEIPT);

    expect(response.body).toEqual({ tier: 'season', expiresAt: '2028-01-11T00:00:00.000Z' });
  });

  it('returns to free at the expiry', async () => {
    const { request } = await server.signIn();
    await submitReceipt(request, 'dev-season:2027-02-11T00:00:00.000Z').expect(200);

    server.setNow('2027-02-11T00:00:00.000Z');

    expect(await getEntitlement(request)).toEqual({ tier: 'free', expiresAt: '2027-02-11T00:00:00.000Z' });
  });

  it('returns to free after a verified receipt with a past expiry', async () => {
    const { request } = await server.signIn();
    await submitReceipt(request, SEASON_RECEIPT).expect(200);

    const response = await submitReceipt(request, 'dev-season:2027-01-01T00:00:00.000Z');

    expect(response.body).toEqual({ tier: 'free', expiresAt: '2027-01-01T00:00:00.000Z' });
  });

  it('is unchanged by a rejected receipt', async () => {
    const { request } = await server.signIn();

    const response = await submitReceipt(request, 'dev-season:soon');

    expect([response.status, response.body.code]).toEqual([422, 'receipt_rejected']);
    expect(await getEntitlement(request)).toEqual({ tier: 'free' });
  });

  it('is unchanged by the purchase of another account', async () => {
    const buyer = await server.signIn();
    const other = await server.signIn();

    await submitReceipt(buyer.request, SEASON_RECEIPT).expect(200);

    expect(await getEntitlement(other.request)).toEqual({ tier: 'free' });
  });
});

describe('receipts', () => {
  it('rejects a purchase that another account already submitted', async () => {
    const verifyReceipt = async () => ({ id: 'purchase-1', expiresAt: new Date('2028-01-11') });
    const url = await server.startApp({ receiptVerifier: { verifyReceipt } });
    await submitReceipt(createClient(url, (await server.signIn()).token), 'receipt').expect(200);

    const response = await submitReceipt(createClient(url, (await server.signIn()).token), 'receipt');

    expect(response.body).toEqual({ code: 'receipt_rejected', message: 'The purchase belongs to another account' });
  });

  it('rejects the dev receipt with the production verifier', async () => {
    const url = await server.startApp({ receiptVerifier: rejectingReceiptVerifier });

    const response = await submitReceipt(createClient(url, (await server.signIn()).token), SEASON_RECEIPT);

    expect(response.status).toBe(422);
  });
});
