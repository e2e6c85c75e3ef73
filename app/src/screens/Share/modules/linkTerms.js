import { LIMITS } from 'markdown-vault/core/limits.js';

import { WORDS } from '../../../modules';

const { linkViews, passwordMaxLength } = LIMITS;

/** The last moment of a day such as "2030-01-31", where this device is. */
export const endOf = (day) => new Date(`${day}T23:59:59.999`);

const isViewLimit = (text) => text === '' || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= linkViews);

export const LINK_RULES = {
  password: (text) => (text.length > passwordMaxLength ? WORDS.links.passwordTooLong(passwordMaxLength) : undefined),
  maxViews: (text) => (isViewLimit(text.trim()) ? undefined : WORDS.links.maxViewsInvalid(linkViews)),
  lastDay: (day) => (day === '' || endOf(day) > Date.now() ? undefined : WORDS.links.dayInvalid),
};

/** The form's texts as the terms of a link. An empty field sets no limit. */
export const termsOf = ({ lastDay, maxViews, password }) => ({
  expiresAt: lastDay ? endOf(lastDay).toISOString() : null,
  maxViews: Number(maxViews) || null,
  password: password || null,
});
