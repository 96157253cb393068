import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { noContent, refusal, routes, type Route } from '@liftkin/domain';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import { version } from '../../package.json';

const CALLERS = {
  public: 'Open to anyone.',
  signedIn: 'For anyone who is signed in.',
  member: 'For members who have finished onboarding.',
  moderator: 'For moderators.',
};

const json = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });

const Refused = z.object({ error: refusal }).meta({ id: 'Refusal' });

function requestOf({ method, path, input, upload }: Route): RouteConfig['request'] {
  if (upload) {
    const schema = z.object({ [upload]: z.string().meta({ format: 'binary' }) });
    return { body: { content: { 'multipart/form-data': { schema } } } };
  }

  const [inPath, others] = partition(Object.entries(input.shape), ([field]) =>
    path.split('/').includes(`:${field}`),
  );
  const params = z.object(Object.fromEntries(inPath));
  const rest = z.object(Object.fromEntries(others));
  if (others.length === 0) return { params };

  return method === 'GET' || method === 'DELETE'
    ? { params, query: rest }
    : { params, body: json(rest) };
}

export function describeApi() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });

  for (const [operationId, route] of Object.entries<Route>(routes)) {
    registry.registerPath({
      operationId,
      method: route.method.toLowerCase() as Lowercase<Route['method']>,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      summary: route.summary,
      description: CALLERS[route.access],
      security: route.access === 'public' ? [] : [{ accessToken: [] }],
      request: requestOf(route),
      responses: {
        ...(route.output === noContent
          ? { 204: { description: 'Done' } }
          : { 200: { description: 'The answer', ...json(route.output) } }),
        default: { description: 'A refusal', ...json(Refused) },
      },
    });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Liftkin', version },
  });
}
