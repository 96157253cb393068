import { createServer as createHttpServer } from 'node:http';
import cors from 'cors';
import express from 'express';
import { createServer } from '../../server/src/createServer';
import { listen } from './listen';
import type { Mailbox } from './mailbox';
import { openPhoneLine, type PhoneLine } from './phoneLine';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

interface Options extends Pick<Parameters<typeof createServer>[0], 'db' | 'clock' | 'log'> {
  mailbox: Mailbox;
  port?: number;
  /** A folder with the exported preview, to serve beside the API. */
  site?: string;
}

/** The real server on loopback, behind the few routes that the browser preview needs. */
export async function startDevServer({ mailbox, port, site, ...parts }: Options) {
  const front = express();
  const http = createHttpServer(front);
  const url = await listen(http, port);
  const lines = new Map<string, Promise<PhoneLine>>();

  const server = createServer({
    ...parts,
    http,
    mailer: mailbox,
    settings: {
      tokenSecret: 'a secret that only development and tests use',
      publicUrl: url,
      supportEmail: 'help@liftkin.example',
      trustProxy: 0,
    },
  });

  front.use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: '*', maxAge: 3600 }));
  if (site) front.use(express.static(site));

  front.get('/dev/mail', (_request, response) => {
    response.json(mailbox.mails);
  });

  front.put('/dev/lines/:phone', async ({ params, query }, response) => {
    const opening = lines.get(params.phone) ?? openPhoneLine(http);
    lines.set(params.phone, opening);

    const line = await opening;
    line.setConnected(query.connected === 'true');
    response.json({ url: line.url });
  });

  front.use(server.app);

  async function close() {
    for await (const line of lines.values()) line.close();
    http.closeAllConnections();
    await server.close();
  }

  return { url, server, close };
}
