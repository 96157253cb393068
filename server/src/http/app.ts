import { sql } from 'drizzle-orm';
import express, { type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { z } from 'zod';
import { policyPages } from '../account/support';
import { unsubscribePages } from '../account/unsubscribe';
import type { Context } from '../context';
import { asRefusal } from '../failures';
import { handlers } from '../handlers';
import { readPhoto } from '../members/photos';
import { Refusal } from '../refusal';
import { bindRoutes } from './bind';

const nothingHere = () => new Refusal('not_found', 'There is nothing at this address.');

const routePattern = (request: Request) => (request.route as { path: string } | undefined)?.path;

/** Logs the route's pattern and never its address, which can hold a position or a key. */
function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();

    response.on('close', () => {
      const ms = Math.round(performance.now() - started);
      log.info(
        { method: request.method, route: routePattern(request), status: response.statusCode, ms },
        'Request',
      );
    });
    next();
  };
}

function answerFailures(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, body } = error instanceof URIError ? nothingHere() : asRefusal(error, log);

    if (body.retryAt) response.set('Retry-After', new Date(body.retryAt).toUTCString());
    response.status(status).json({ error: body });
  };
}

function servePhoto(context: () => Context): RequestHandler {
  return async ({ params }, response) => {
    const { data: id } = z.guid().safeParse(params.id);
    const jpeg = id && (await readPhoto(context(), id));
    if (!jpeg) throw nothingHere();

    response.set({
      'Cache-Control': 'private, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.type('jpeg').send(jpeg);
  };
}

export function createApp(context: () => Context) {
  const { settings, log, db } = context();

  return express()
    .set('trust proxy', settings.trustProxy)
    .set('etag', false)
    .use(logRequests(log), helmet())
    .get('/health', async (_request, response) => {
      await db.execute(sql`select`);
      response.status(204).end();
    })
    .get('/photos/:id', servePhoto(context))
    .use(bindRoutes(handlers, context), policyPages(settings), unsubscribePages(context))
    .use(() => {
      throw nothingHere();
    })
    .use(answerFailures(log));
}
