import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A local SMTP server for the current test. `handlers` replaces its callbacks, to refuse or stall. */
export async function startSmtpServer(handlers = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const close = () => new Promise((resolve) => smtpServer.close(resolve));
  onTestFinished(close);
  return { url: `smtp://127.0.0.1:${listener.address().port}`, messages, close };
}
