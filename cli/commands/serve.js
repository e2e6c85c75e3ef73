import closeWithGrace from 'close-with-grace';

import { buildServer, readSettings } from '../../server/index.js';

export const serve = async () => {
  const settings = readSettings();
  const app = await buildServer(settings);
  const address = await app.listen({ host: '127.0.0.1', port: settings.port });
  closeWithGrace(async ({ err }) => {
    if (err) app.log.error(err.stack);
    await app.close();
  });
  console.log(`Markdown Vault is at ${address}`);
};
