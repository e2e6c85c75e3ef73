import { foldText } from 'markdown-vault/core/search/index.js';

const UNFINISHED = /(?:^|\s)(tag|path):#?([^\s"“„]*)$/i;
const MOST = 20;

/** Nearest the top first. */
const foldersOf = (catalog) => {
  const paths = [''];
  for (const parent of paths)
    for (const { kind, path } of catalog.children(parent)) if (kind === 'folder') paths.push(path);

  return paths.slice(1);
};

const VALUES = { path: foldersOf, tag: (catalog) => catalog.tags().map(({ tag }) => tag) };

/** The tags or folders that would finish a `tag:` or `path:` at the end of a query, each with the query it makes. */
export const suggestFilters = (typed, catalog) => {
  const [match, name, part] = UNFINISHED.exec(typed) ?? [];
  if (!match) return [];

  const kind = name.toLowerCase();
  const before = typed.slice(0, -match.trimStart().length);
  const wanted = foldText(part);

  return VALUES[kind](catalog)
    .filter((value) => foldText(value).includes(wanted) && foldText(value) !== wanted)
    .slice(0, MOST)
    .map((value) => ({ kind, query: `${before}${kind}:${/\s/.test(value) ? `"${value}"` : value} `, value }));
};
