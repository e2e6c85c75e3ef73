/**
 * What devices and the server exchange, both ways: one line of JSON, then each note's text after a separator that the
 * JSON names. So the texts need neither escaping nor parsing.
 */
export const FEED_TYPE = 'text/vnd.mdvault.feed';

/** The header that repeats a page's cursor when there is more, so that the next can be asked for early. */
export const FEED_NEXT = 'x-vault-next';

/** The counter in a cursor, which starts with `<counter>.<commit id>`. */
export const seqOf = (cursor) => (cursor ? Number.parseInt(cursor, 10) : 0);

/** The part of a commit id, or of a cursor, that names the server process which made the commit. */
export const runOf = (cursor) => cursor.slice(-16, -8);

/** How often the server says something on a nudge socket that is otherwise idle. */
export const FEED_BEAT_MS = 25_000;

/** The most changes that one request may replay. */
export const FEED_BATCH = 1000;

const orNothing = (list) => (list?.length ? list : undefined);

/** What a device keeps of a note's outline. Empty parts are undefined, so that they take no room in JSON. */
export const briefOutline = ({ title, tags, aliases, links }) => ({
  title: title ?? undefined,
  tags: orNothing(tags),
  aliases: orNothing(aliases),
  links: orNothing(links),
});
