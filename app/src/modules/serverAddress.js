import { isSafeUrl } from 'markdown-vault/core/addresses.js';

import { WORDS } from './wording';

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const APP_PAGE = /\/app(\/.*)?$|\/+$/;

const parse = (text) => {
  try {
    return new URL(HAS_SCHEME.test(text) ? text : `https://${text}`);
  } catch {
    return undefined;
  }
};

/** A server's base address from what a user typed or pasted. Throws unless it is HTTPS, or on this machine. */
export const serverAddressOf = (typed) => {
  const url = /\s/.test(typed.trim()) ? undefined : parse(typed.trim());
  if (!url?.hostname || url.username) throw new Error(WORDS.signIn.addressInvalid);
  if (!isSafeUrl(url.href)) throw new Error(WORDS.signIn.addressInsecure);

  return url.origin + url.pathname.replace(APP_PAGE, '');
};
