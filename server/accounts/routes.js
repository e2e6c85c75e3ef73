import { accountRoutes } from './routes/account.js';
import { sessionRoutes } from './routes/sessions.js';
import { tokenRoutes } from './routes/tokens.js';

export default async (app) => {
  sessionRoutes(app);
  accountRoutes(app);
  tokenRoutes(app);
};
