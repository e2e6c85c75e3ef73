import { CORE_SCHEMA, loadAll, realMapTag } from 'js-yaml';

import { LIMITS } from '../limits.js';

const OPENING_FENCE = /^\ufeff?---[ \t]*(?:\r\n?|\n)/;
const CLOSING_FENCE = /[\r\n](?:---|\.\.\.)[ \t]*(?:\r\n?|\n|$)/g;
const MAX_DEPTH = 64;
// Aliases may repeat a part of the YAML, but not multiply it.
const MAX_GROWTH = 4;
const SPARE_SIZE = 10_000;
// Real maps take any key, so a template's `{{date}}` is as valid here as it is in YAML.
const OPTIONS = { schema: CORE_SCHEMA.withTags(realMapTag), maxDepth: MAX_DEPTH };

/**
 * Where the frontmatter is: `start` to `end` with both fences and the last line end, `yamlStart` to `yamlEnd` without.
 * @returns {{ start: number, end: number, yamlStart: number, yamlEnd: number } | null}
 */
export const frontmatterRange = (body) => {
  const yamlStart = OPENING_FENCE.exec(body)?.[0].length;
  if (!yamlStart) return null;
  CLOSING_FENCE.lastIndex = yamlStart - 1;
  const closing = CLOSING_FENCE.exec(body);
  if (!closing) return null;
  return { start: body.indexOf('-'), end: CLOSING_FENCE.lastIndex, yamlStart, yamlEnd: closing.index + 1 };
};

/** Where the Markdown starts: after the frontmatter or the byte-order mark. */
export const contentStart = (body) => frontmatterRange(body)?.end ?? (body.startsWith('\ufeff') ? 1 : 0);

/** Plain JSON with every alias written out, within a budget that stops alias bombs and cycles. */
const toJson = (root, budget) => {
  const convert = (value, depth) => {
    budget -= typeof value === 'string' ? value.length + 1 : 1;
    if (budget < 0 || depth > MAX_DEPTH) throw new RangeError('its aliases repeat too much');
    if (Array.isArray(value)) return value.map((item) => convert(item, depth + 1));
    if (!(value instanceof Map)) return value;
    return Object.fromEntries([...value].map(([key, item]) => [keyOf(key, depth + 1), convert(item, depth + 1)]));
  };
  const keyOf = (key, depth) => {
    const json = convert(key, depth);
    return json && typeof json === 'object' ? `{${Object.keys(json)}}` : String(json);
  };
  return convert(root, 0);
};

/**
 * The properties of a note. They are empty when it has no frontmatter, or when `error` says why that is invalid.
 * @returns {{ properties: object, error?: string }}
 */
export const readFrontmatter = (body) => {
  const range = frontmatterRange(body);
  if (!range) return { properties: {} };
  const yaml = body.slice(range.yamlStart, range.yamlEnd);
  if (yaml.length > LIMITS.frontmatterLength)
    return { properties: {}, error: `it is longer than ${LIMITS.frontmatterLength} characters` };
  try {
    const documents = loadAll(yaml, OPTIONS);
    const root = documents[0] ?? new Map();
    if (documents.length > 1 || !(root instanceof Map)) throw new TypeError('it is not a list of "name: value" lines');
    return { properties: toJson(root, yaml.length * MAX_GROWTH + SPARE_SIZE) };
  } catch (error) {
    // The parser counts from zero, and the opening fence is the note's first line.
    return { properties: {}, error: error.mark ? `${error.reason} on line ${error.mark.line + 2}` : error.message };
  }
};
