import path from 'node:path';
import fastifyStatic from '@fastify/static';

const options = { config: { access: 'public', rateLimit: false }, schema: { hide: true } };

/** Serves the built app under /app/. Any path without a file extension is one of its screens. */
export async function webAppRoutes(app, { shop }) {
  await app.register(fastifyStatic, {
    root: shop.settings.webDir,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  for (const url of ['/', '/app'])
    app.get(url, options, (_request, reply) => reply.redirect('/app/'));

  app.get('/app/*', options, (request, reply) => {
    const file = request.params['*'];
    const named = /[.-][0-9a-f]{32}\b/.test(file);
    reply.header('cache-control', named ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(path.extname(file) ? file : 'index.html', { cacheControl: false });
  });
}
