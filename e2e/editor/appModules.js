// Module hooks that let Node import the app's plain modules, which are written for Metro's resolver.

const ROOT = new URL('../../', import.meta.url).href;
const APP = `${ROOT}app/src/`;
const ENDINGS = ['', '.js', '/index.js'];

export const resolve = async (specifier, context, next) => {
  const target = specifier.replace(/^markdown-vault\//, ROOT);
  const isOwn = target.startsWith(APP) || (context.parentURL?.startsWith(APP) && /^(\.|file:)/.test(target));
  if (!isOwn) return next(specifier, context);

  for (const ending of ENDINGS) {
    const found = await next(target + ending, context).catch(() => undefined);
    if (found) return found;
  }
  throw new Error(`Cannot find ${specifier} from ${context.parentURL}`);
};

export const load = (url, context, next) => next(url, url.startsWith(APP) ? { ...context, format: 'module' } : context);
