const ORIGIN = /^https?:\/\/[^/]+|^mdvault:\/(?=\/)/;
const SERVER_PAGE = /^(https?:\/\/[^?#]+?)\/(?:shared\/([\w-]+)|@([\w-]+)(?:\/([\w-]+))?)\/?(?:[?#].*)?$/;

/** Routes that only make sense while whoever opened them is still waiting. */
const PASSING_ROUTES = new Set(['Confirm', 'Import', 'Menu', 'Move', 'Prompt', 'Share', 'Upgrade']);
const ONE_OFF_PARAMS = ['focus', 'initial', 'params', 'passage', 'path', 'pop', 'screen'];

const rooted = (path) => path.replace(/^\/*/, '/');

const settledRoute = ({ name, params = {}, state }, skipped = ONE_OFF_PARAMS) => ({
  name,
  params: Object.fromEntries(Object.entries(params).filter(([key]) => !skipped.includes(key))),
  // A tab gets its vault from the route above it.
  state: state && { index: state.index, routes: state.routes.map((tab) => settledRoute(tab, [...skipped, 'vaultId'])) },
});

/** Whether a sheet is on top, so that the screen beneath shows through its veil. */
export const hasSheetOpen = ({ routes }) => PASSING_ROUTES.has(routes.at(-1).name);

/** A navigation state without its sheets and one-off parameters: what a reload or a relaunch comes back to. */
export const settledPlace = ({ routes }) => {
  const kept = routes.filter(({ name }) => !PASSING_ROUTES.has(name)).map((route) => settledRoute(route));

  return { index: kept.length - 1, routes: kept };
};

/**
 * The app's own path for a link: one of its pages, or a server's share link or profile page.
 * @param {string} [base] the folder that the web app is served from
 */
export const appPathOf = (link, base = '') => {
  const path = link.replace(ORIGIN, '');
  if (base && `${path.split('?')[0]}/`.startsWith(`${base}/`)) return rooted(path.slice(base.length));

  const [, server, shareToken, handle, docId] = SERVER_PAGE.exec(link) ?? [];
  if (!server) return rooted(path);

  const page = shareToken ? `shared/${shareToken}` : `profile/${handle}`;

  return `/${page}?${docId ? `docId=${docId}&` : ''}server=${encodeURIComponent(server)}`;
};
