import { ancestorsOf, folderOf, nameOf } from 'markdown-vault/core/paths.js';

/**
 * The chips to offer while `chosen` filters the list: the way down to it, then the tags nested under it. A tag with
 * none of those keeps its neighbours in view. Each chip has the tag that pressing it leads to.
 */
export const tagChips = (tags, chosen = '') => {
  const under = (parent) => tags.filter(({ tag }) => folderOf(tag) === parent).map(({ tag }) => tag);
  const level = under(chosen).length > 0 ? chosen : folderOf(chosen);
  const trail = level ? [...ancestorsOf(level), level] : [];

  return [...trail, ...under(level)].map((tag) => ({
    label: nameOf(tag),
    leadsTo: tag === chosen ? folderOf(tag) : tag,
    nested: tag.includes('/'),
    selected: tag === chosen || trail.includes(tag),
    tag,
  }));
};
