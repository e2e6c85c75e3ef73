import { assetRoutes } from './pages/send.js';
import { collaboratorRoutes } from './routes/collaborators.js';
import { linkRoutes } from './routes/links.js';
import { profileRoutes } from './routes/profiles.js';

export default async (app) => {
  for (const add of [collaboratorRoutes, linkRoutes, profileRoutes, assetRoutes]) add(app);
};
