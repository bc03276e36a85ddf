import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** Starts an SMTP server on loopback that records each message, unless `handlers` replace that. */
export async function startSmtpServer(port: number, handlers: SMTPServerOptions = {}) {
  const messages: { recipients: string[]; headers: string; body: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      text(stream).then((source) => {
        const bodyIndex = source.indexOf('\r\n\r\n');
        messages.push({
          recipients,
          headers: source.slice(0, bodyIndex),
          body: source.slice(bodyIndex),
        });
        callback();
      }, callback);
    },
    ...handlers,
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => smtpServer.close(),
  };
}
