import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';

// Above a page of products or a usual cart, which take longer to compress than to make.
const SMALLEST = 24 * 1024;

const compress = promisify(gzip);

const isText = (reply) => /^(application\/json|text\/)/.test(reply.getHeader('content-type'));

/** Compresses long text answers, such as the catalogue and order lists, off the main thread. */
export function compressAnswers(app) {
  app.addHook('onSend', (request, reply, payload, done) => {
    if (!(payload?.length >= SMALLEST) || !isText(reply)) return done();
    reply.header('vary', 'accept-encoding');
    if (!negotiate(request.headers['accept-encoding'], ['gzip'])) return done();
    compress(payload).then((bytes) => {
      reply.header('content-encoding', 'gzip');
      done(null, bytes);
    }, done);
  });
}
