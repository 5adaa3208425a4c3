import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { accessOf } from './access.js';
import { route } from './schemas.js';

const refusalSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    lines: z
      .array(z.object({ productId: z.string(), code: z.string(), message: z.string() }))
      .optional(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

function describeRoute(input) {
  const signedIn = ['buyer', 'staff'].includes(accessOf(input.route));
  const schema = {
    ...input.schema,
    security: signedIn ? [{ session: [] }] : [],
    response: { ...input.schema?.response, '4xx': refusalSchema },
  };
  return jsonSchemaTransform({ ...input, schema });
}

/** The plugin is slow to load and must see routes being added, so it is shown them on a spare app. */
async function describeAll(routes) {
  const unused = () => () => {};
  const spare = Fastify({
    exposeHeadRoutes: false,
    schemaController: { compilersFactory: { buildValidator: unused, buildSerializer: unused } },
  });
  await spare.register(import('@fastify/swagger'), {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wholesale Stationery Ordering', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  for (const options of routes) spare.route(options);
  await spare.ready();
  return JSON.stringify(spare.swagger());
}

/** Serves the reference of every route added after this call. It is made when first asked for. */
export function publishOpenApi(app) {
  const routes = [];
  let reference;
  app.addHook('onRoute', ({ method, url, schema, config, handler }) => {
    routes.push({ method, url, schema, config, handler });
  });
  app.get('/openapi.json', route('This document', { access: 'public' }), (_request, reply) => {
    reply.type('application/json');
    return (reference ??= describeAll(routes));
  });
}
