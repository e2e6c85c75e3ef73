import plugin from 'fastify-plugin';

import { createOutbound } from './outbound.js';
import { createSecrets } from './secrets.js';

export default plugin(
  async (app) => {
    app.decorate('outbound', createOutbound(app.settings.allowHosts));
    app.decorate('secrets', createSecrets(app.settings));
    app.addHook('onClose', app.outbound.close);
  },
  { name: 'outbound' },
);
