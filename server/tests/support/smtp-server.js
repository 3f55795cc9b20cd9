import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REFUSED_RECIPIENT = 'refused@example.com';

/** Starts an SMTP server on 127.0.0.1 that keeps what it receives in `messages`. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REFUSED_RECIPIENT ? new Error('Mailbox unavailable') : undefined);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ sender: envelope.mailFrom.address, recipients, source: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
