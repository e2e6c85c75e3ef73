import { folderRoutes } from './routes/folders.js';
import { linkRoutes } from './routes/links.js';
import { noteRoutes } from './routes/notes.js';
import { trashRoutes } from './routes/trash.js';
import { versionRoutes } from './routes/versions.js';

export default async (app) => {
  for (const add of [noteRoutes, linkRoutes, versionRoutes, folderRoutes, trashRoutes]) add(app);
};
