import { EVENT_ID, parseEvents, SCALAR_STYLE } from 'js-yaml';

import { splitsPair } from '../text.js';
import { contentStart, frontmatterRange, readFrontmatter } from './frontmatter.js';
import { createScanner } from './scan.js';
import { matchWikilink, wikilinksIn } from './wikilink.js';

const LINK_HINT = /\[\[/;
const CONTEXT_LENGTH = 120;
const UNQUOTED = { read: (text) => text, write: (text) => text };
const QUOTING = {
  [SCALAR_STYLE.SINGLE_QUOTED]: {
    read: (text) => text.replaceAll("''", "'"),
    write: (text) => text.replaceAll("'", "''"),
  },
  [SCALAR_STYLE.DOUBLE_QUOTED]: {
    read: (text) => text.replace(/\\(["\\])/g, '$1'),
    write: (text) => text.replace(/["\\]/g, '\\$&'),
  },
};

const scanForLinks = createScanner(LINK_HINT);

const propertyLinks = (body) => {
  const range = frontmatterRange(body);
  const yaml = range ? body.slice(range.yamlStart, range.yamlEnd) : '';
  if (!LINK_HINT.test(yaml) || readFrontmatter(body).error) return [];

  return parseEvents(yaml, {})
    .filter(({ type }) => type === EVENT_ID.SCALAR)
    .flatMap(({ valueStart, valueEnd, style }) =>
      wikilinksIn(yaml.slice(valueStart, valueEnd)).map(({ start, embed }) => {
        const link = matchWikilink(body, range.yamlStart + valueStart + start + Number(embed));
        const { read, write } = QUOTING[style] ?? UNQUOTED;
        return { link: { ...link, target: read(link.target) }, write };
      }),
    );
};

/** Each link, with the way to write a target in its place. */
const locateLinks = (body) => {
  const found = propertyLinks(body);
  const start = contentStart(body);
  scanForLinks(body.slice(start), ({ type }, locate) => {
    const link = type === 'wikilink' && matchWikilink(body, start + locate());
    if (link) found.push({ link, write: UNQUOTED.write });
  });
  return found;
};

/**
 * The wikilinks of a note in order, in frontmatter values and outside code, with their offsets in `body`.
 * @returns {import('./wikilink.js').Wikilink[]}
 */
export const findLinks = (body) => locateLinks(body).map(({ link }) => link);

/**
 * Gives links new targets. Anchors, aliases, code and every other character stay as they are.
 * @param {(link: import('./wikilink.js').Wikilink) => string | undefined} retarget undefined leaves a link alone
 */
export const rewriteLinks = (body, retarget) => {
  let rewritten = '';
  let copied = 0;
  for (const { link, write } of locateLinks(body)) {
    const target = retarget(link);
    if (target === undefined) continue;
    rewritten += body.slice(copied, link.targetStart) + write(target);
    copied = link.targetEnd;
  }
  return rewritten + body.slice(copied);
};

/**
 * The line that holds a link, shortened around it when it is long.
 * @returns {{ text: string, highlight: [number, number] }} `highlight` is the link within `text`
 */
export const lineAround = (body, { start, end }) => {
  const cut = (index) => (splitsPair(body, index) ? index + 1 : index);
  const before = body
    .slice(cut(Math.max(start - CONTEXT_LENGTH, 0)), start)
    .split(/[\r\n]/)
    .pop()
    .trimStart();
  const [after] = body.slice(end, cut(end + CONTEXT_LENGTH)).split(/[\r\n]/);
  return {
    text: before + body.slice(start, end) + after.trimEnd(),
    highlight: [before.length, before.length + end - start],
  };
};
