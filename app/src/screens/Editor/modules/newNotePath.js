import { folderOf, followPath, isNotePath } from 'markdown-vault/core';

const ATTACHMENT = /\.(?:avif|base|bmp|canvas|gif|jpe?g|m4a|mov|mp3|mp4|pdf|png|svg|wav|webm|webp|zip)$/i;

/**
 * Where a link with no note behind it would have its note: beside the note that links, or from the top of the vault
 * when the link spells out folders. A link to an attachment has none.
 */
export const newNotePath = (target, fromPath) => {
  if (ATTACHMENT.test(target)) return undefined;

  const isFromHere = /^\.{1,2}\//.test(target) || !target.includes('/');
  const path = followPath(isFromHere ? folderOf(fromPath) : '', target);
  return isNotePath(path) ? path : `${path}.md`;
};
