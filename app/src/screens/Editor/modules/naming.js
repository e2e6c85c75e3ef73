import { contentStart, folderOf, joinPath, stemOf } from 'markdown-vault/core';

import { WORDS } from '../../../modules/wording';
import { BLOCK_MARKS } from '../Editor.constants';

const LONGEST_NAME = 60;
const FIRST_LINE = /\S[^\r\n]{0,500}/;
const TAG_OR_ADDRESS = /(?:^|\s)#\S+|\]\([^)]*\)|https?:\/\//g;
const INLINE_MARKS = /[*`~[\]?"<>]|==/g;
// These break a wikilink, or a file name on some system that the vault is exported to.
const UNSAFE = /[\s\\/:|#^\p{Cc}]+/gu;

/** A file name made of a note's first line, or the empty string if that has no words. */
export const nameFromText = (body) => {
  const [line = ''] = FIRST_LINE.exec(body.slice(contentStart(body))) ?? [];
  const words = line
    .replace(BLOCK_MARKS, '')
    .replace(TAG_OR_ADDRESS, '')
    .replace(INLINE_MARKS, '')
    .replace(UNSAFE, ' ');
  const start = [...words].slice(0, LONGEST_NAME).join('');
  const name = (start === words ? words : start.replace(/ \S*$/, '')).replace(/^[ .!]+|[ .,;]+$/g, '');
  return /[\p{L}\p{N}]/u.test(name) ? name : '';
};

/** Names a note after its first line, unless it has a name already or something links to it. */
export const nameIfUntitled = async (vault, id, body) => {
  const path = vault.get(id)?.path;
  const name = nameFromText(body);
  const isUntitled = (stem) => stem.replace(/ \d+$/, '') === WORDS.notes.untitled;
  if (!path || !name || !isUntitled(stemOf(path)) || isUntitled(name)) return;

  const named = await vault.freePath(joinPath(folderOf(path), `${name}.md`));
  if (vault.catalog.backlinks(id).length === 0) await vault.moveNote(id, named);
};
