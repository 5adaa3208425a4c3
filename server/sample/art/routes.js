import { route } from '../../http/schemas.js';
import { found } from '../../refusal.js';
import { drawArt } from './index.js';

export async function artRoutes(app, { shop }) {
  if (!shop.settings.demo) return;
  const options = route('A drawn picture or logo, as SVG (sample shop only)', { access: 'public' });
  // One screen asks for dozens of pictures, with no token, and each costs next to nothing.
  options.config.rateLimit = false;

  app.get('/art/*', options, async (request, reply) => {
    const picture = found(drawArt(`/art/${request.params['*']}`), 'picture');
    reply.headers({
      'content-type': 'image/svg+xml',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
    return picture;
  });
}
