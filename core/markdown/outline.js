import { LIMITS } from '../limits.js';
import { foldName, stemOf } from '../paths.js';
import { contentStart, readFrontmatter } from './frontmatter.js';
import { createScanner } from './scan.js';
import { normalizeTag, tagsOfProperty } from './tags.js';
import { wikilinksIn } from './wikilink.js';

// Most notes, and most blocks of the others, fail this test and are never parsed.
const scanForTagsAndLinks = createScanner(/\[\[|(?:^|[\s*_~=>|])#[^\s#]/);
const UNPRINTABLE = /[\s\p{Cc}\ud800-\udfff]+/gu;
const MAX_NAME_LENGTH = 1024;

const valuesNamed = (properties, pattern) =>
  Object.keys(properties)
    .filter((name) => pattern.test(name))
    .map((name) => properties[name]);

/** A title or alias as one printable line, or nothing when the value is not fit to be one. */
const nameFrom = (value) =>
  typeof value === 'string' && value.length <= MAX_NAME_LENGTH ? value.replace(UNPRINTABLE, ' ').trim() : '';

const textsIn = (value) => {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
};

/**
 * What the vault indexes about a note, whatever its path.
 * @returns {{ title: string | null, frontmatter: object, frontmatterInvalid: boolean, tags: string[],
 *   aliases: string[], links: string[] }} `links` are the distinct wikilink targets, in order
 */
export const outlineNote = (body) => {
  const { properties, error } = readFrontmatter(body);
  const tags = new Set(valuesNamed(properties, /^tags?$/i).flatMap(tagsOfProperty));
  const aliases = valuesNamed(properties, /^alias(?:es)?$/i)
    .flatMap((value) => (typeof value === 'string' ? value.split(',') : value))
    .map((value) => nameFrom(typeof value === 'number' ? String(value) : value));

  const links = new Map();
  const addLink = ({ target }) => {
    const key = foldName(target);
    if (key && !links.has(key)) links.set(key, target);
  };
  textsIn(properties).flatMap(wikilinksIn).forEach(addLink);
  scanForTagsAndLinks(body.slice(contentStart(body)), ({ type, meta }) => {
    if (type === 'tag') tags.add(normalizeTag(meta.name));
    if (type === 'wikilink') addLink(meta.link);
  });

  const outline = {
    title: nameFrom(valuesNamed(properties, /^title$/i)[0]) || null,
    frontmatter: properties,
    frontmatterInvalid: error !== undefined,
    tags: [...tags].slice(0, LIMITS.tagsPerNote),
    aliases: [...new Set(aliases.filter(Boolean))],
    links: [...links.values()].slice(0, LIMITS.linksPerNote),
  };
  // A substring keeps its whole note in memory, and outlines are held for long. The copy shares nothing.
  return JSON.parse(JSON.stringify(outline));
};

/** The title that frontmatter gives, or else the file name without `.md`. */
export const titleOf = (path, outline) => outline.title ?? stemOf(path);
