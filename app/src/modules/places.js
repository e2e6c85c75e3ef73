const ORIGIN = /^https?:\/\/[^/]+|^mdvault:\/(?=\/)/;
const SERVER_PAGE = /^(https?:\/\/[^?#]+?)\/(?:shared\/([\w-]+)|@([\w-]+))\/?(?:[?#].*)?$/;

/** Routes that only make sense while whoever opened them is still waiting. */
const PASSING_ROUTES = new Set(['Confirm', 'Import', 'Menu', 'Move', 'Prompt', 'Share', 'Upgrade']);

const rooted = (path) => path.replace(/^\/*/, '/');

const settledRoute = ({
  name,
  params: { focus: _focus, passage: _passage, screen: _screen, params: _params, ...params } = {},
  state,
}) => ({
  name,
  params,
  state: state && { index: state.index, routes: state.routes.map(settledRoute) },
});

/** A navigation state without its sheets and one-off parameters: what a reload or a relaunch comes back to. */
export const settledPlace = ({ routes }) => {
  const kept = routes.filter(({ name }) => !PASSING_ROUTES.has(name)).map(settledRoute);

  return { index: kept.length - 1, routes: kept };
};

/**
 * The app's own path for a link: one of its pages, or a server's share link or profile page.
 * @param {string} [base] the folder that the web app is served from
 */
export const appPathOf = (link, base = '') => {
  const path = link.replace(ORIGIN, '');
  if (base && `${path.split('?')[0]}/`.startsWith(`${base}/`)) return rooted(path.slice(base.length));

  const [, server, shareToken, handle] = SERVER_PAGE.exec(link) ?? [];
  if (!server) return rooted(path);

  return `/${shareToken ? `shared/${shareToken}` : `profile/${handle}`}?server=${encodeURIComponent(server)}`;
};
