import swagger from '@fastify/swagger';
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

export async function publishOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Wholesale Stationery Ordering', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', route('This document', { access: 'public' }), () => app.swagger());
}
