import { findHeadings, foldName, folderOf, stemOf } from 'markdown-vault/core';
import { SHARED } from 'markdown-vault/sdk';

import { countOf } from '../../../modules/format';
import { WORDS } from '../../../modules/wording';

const MOST_SUGGESTIONS = 8;

const containing = (items, nameOf, query) => {
  const wanted = foldName(query);
  const matches = items
    .map((item) => ({ at: foldName(nameOf(item)).indexOf(wanted), item }))
    .filter(({ at }) => at >= 0);
  const startsFirst = (a, b) => Math.sign(a.at) - Math.sign(b.at);
  return matches
    .sort(startsFirst)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ item }) => item);
};

/** What the editor's web view may ask about the vault. `here` gives the open note's `{ id, path }`. */
export const createAnswers = ({ here, replica, textHere, vaultId }) => {
  const vault = replica.vault(vaultId);
  // Notes that are shared with the user come from other people's vaults, so they never link to one another.
  const isShared = vaultId === SHARED;
  const resolve = (target) => (isShared ? undefined : vault.catalog.resolve(target, here().path));

  const readImage = async (target) => {
    if (isShared) return replica.live.readEmbed({ ...here(), vaultId }, target);
    await vault.load();
    const file = resolve(target);
    return file?.kind === 'file' ? vault.readFile(file.id) : undefined;
  };

  const suggestHeadings = async (target, query) => {
    const note = target ? resolve(target) : undefined;
    const [body] = target ? await vault.readBodies(note?.kind === 'note' ? [note.id] : []) : [textHere()];
    return containing(findHeadings(body ?? ''), ({ text }) => text, query).map(({ text }) => ({
      label: text,
      text: `${target}#${text.replace(/[#|[\]]+/g, ' ').trim()}`,
    }));
  };

  return {
    checkLinks: async (targets) => {
      await vault.load();
      return targets.map((target) => Boolean(resolve(target)));
    },

    loadImage: (target) =>
      readImage(target).then(
        (file) => (file ? { src: `data:${file.type};base64,${file.base64}` } : { problem: WORDS.editor.imageMissing }),
        (error) => ({ problem: error.status === 0 ? WORDS.editor.imageOffline : error.message }),
      ),

    suggestLinks: (query) => {
      const [target, ...heading] = query.split('#');
      if (heading.length > 0) return suggestHeadings(target, heading.join('#'));
      if (isShared) return [];

      const others = vault.catalog.find(query, MOST_SUGGESTIONS).filter(({ id }) => id !== here().id);
      return others.map(({ id, path, title }) => ({
        detail: title === stemOf(path) ? folderOf(path) : path,
        label: title,
        text: vault.catalog.linkTextFor(id, here().path),
      }));
    },

    suggestTags: (query) => {
      const tags = containing(vault.catalog.tags(), ({ tag }) => tag, query).filter(({ tag }) => !/\s/.test(tag));
      // A tag that is already typed in full needs no help, and Enter should then start a new line.
      if (tags.some(({ tag }) => tag === foldName(query))) return [];
      return tags.map(({ count, tag }) => ({ detail: countOf(count, 'note'), label: `#${tag}`, text: tag }));
    },
  };
};
