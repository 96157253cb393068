import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtp(port = 0) {
  const mails: { to?: string; text: string }[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const { text = '' } = await simpleParser(stream);
      mails.push({ to: envelope.rcptTo[0]?.address, text });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    mails,
    port: (smtp.server.address() as AddressInfo).port,
    lastCode: (email: string) => mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0],
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
