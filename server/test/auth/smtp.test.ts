import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createSmtpMailer } from '../../src/auth/createSmtpMailer.js';
import { PRODUCTION_SIGN_IN_LIMITS } from '../../src/auth/signInLimits.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer({ signInLimits: PRODUCTION_SIGN_IN_LIMITS, generateCode: () => '048213' });

const EMAIL = 'ann@example.com';

async function requestCodeThrough(smtpUrl, timeoutMs) {
  const mailer = createSmtpMailer({ url: smtpUrl, from: 'Startworthy <hello@example.com>', timeoutMs });
  return supertest(await server.startApp({ mailer, generateCode: () => '907755' }))
    .post('/auth/code')
    .send({ email: EMAIL });
}

async function getClosedSmtpUrl() {
  const smtp = await startSmtpServer();
  await smtp.close();
  return smtp.url;
}

describe('SMTP mailer', () => {
  it('delivers the code in the subject, as text and as HTML', async () => {
    const smtp = await startSmtpServer();

    await requestCodeThrough(smtp.url);

    const [{ recipients, source }] = smtp.messages;
    expect(recipients).toEqual(['ann@example.com']);
    expect(source).toContain('Subject: 907755 is your Startworthy code');
    expect(source).toMatch(/text\/plain.*\r\n907755\r\n.*text\/html/s);
  });

  it('answers mail_unavailable when the SMTP server is down', async () => {
    const response = await requestCodeThrough(await getClosedSmtpUrl());

    expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable']);
  });

  it.each(['onConnect', 'onRcptTo', 'onData'])('answers mail_unavailable when SMTP stalls at %s', async (stage) => {
    const smtp = await startSmtpServer({ [stage]: () => undefined });

    const response = await requestCodeThrough(smtp.url, 500);

    expect(response.body.code).toBe('mail_unavailable');
  });

  it('sends nothing in the clear when TLS is required and the server offers none', async () => {
    const smtp = await startSmtpServer();

    const response = await requestCodeThrough(`${smtp.url}?requireTLS=true`);

    expect([response.status, smtp.messages.length]).toEqual([503, 0]);
  });

  it('keeps the earlier code valid when a new one cannot be sent', async () => {
    await server.request.post('/auth/code').send({ email: EMAIL }).expect(204);

    await requestCodeThrough(await getClosedSmtpUrl());

    expect((await server.request.post('/auth/verify').send({ email: EMAIL, code: '048213' })).status).toBe(200);
  });

  it('does not count failed deliveries against the address', async () => {
    const smtpUrl = await getClosedSmtpUrl();
    for (let attempt = 0; attempt < 6; attempt += 1) await requestCodeThrough(smtpUrl);

    expect((await server.request.post('/auth/code').send({ email: EMAIL })).status).toBe(204);
  });

  it('does not log an address that the SMTP server quotes in a refusal', async () => {
    const smtp = await startSmtpServer({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`Unknown mailbox ${address}`)),
    });

    await requestCodeThrough(smtp.url);

    expect(server.logLines.join()).toContain('EENVELOPE');
    expect(server.logLines.join()).not.toContain(EMAIL);
  });
});
