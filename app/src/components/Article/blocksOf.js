import { Parser } from 'htmlparser2';

const INLINE_IMAGE = /^data:image\/(?:gif|png|jpeg|webp);/i;
const SERVED_IMAGE = /\/(?:shared|@[\w-]+)\/[\w-]+\/images\/[\w/-]+$/;
const HEADING = /^h[1-6]$/;
const OWN_BLOCK = /^(?:blockquote|h[1-6]|li|ol|p|pre|table|t[dhr]|ul)$/;
const MARKS = new Set(['code', 'em', 'mark', 's', 'strong']);

// Whatever host the page names, an image is asked only of the server that the page came from.
const imageAddress = (src = '', server) => {
  if (INLINE_IMAGE.test(src)) return src;
  const path = SERVED_IMAGE.exec(src)?.[0];

  return path && server + path;
};

/** What an element changes for the text inside it. An element that is not named here changes nothing. */
const scopeOf = (name, { class: classes = '', href, start }, outer) => {
  const [kind, variant] = classes.split(' ');
  const marked = (mark) => ({ marks: { ...outer.marks, [mark]: true } });

  if (MARKS.has(name)) return outer.code ? {} : marked(name);
  if (HEADING.test(name)) return { level: Number(name[1]) };
  if (name === 'a') return { href };
  if (name === 'blockquote') return { quote: { callout: kind === 'callout' } };
  if (name === 'li') return { marks: { done: variant === 'done' } };
  if (name === 'ol') return { depth: outer.depth + 1, list: { next: Number(start ?? 1) } };
  if (name === 'ul') return { depth: outer.depth + 1, list: undefined };
  if (name === 'pre') return { code: true };
  if (name === 'table') return { rows: [] };
  if (name === 'th') return marked('strong');
  if (name === 'span') return marked(kind === 'tag' ? 'tag' : 'label');

  return {};
};

/**
 * A server's HTML as a flat list of text, image, table and rule blocks. Only text and these few facts are taken from
 * it, so a page from any server is safe to show. A block with a `marker` or a `task` starts a list item.
 */
export const blocksOf = (html, server) => {
  const blocks = [];
  const scopes = [{ depth: 0, marks: {} }];
  let opening = {};
  let spans;

  const add = (block) => {
    const { code, depth, level, quote } = scopes.at(-1);
    blocks.push({ code, depth, level, quote, ...opening, ...block });
    opening = {};
    ({ spans } = block);
  };

  const write = (text, more) => {
    const { href, marks } = scopes.at(-1);
    if (!spans) add({ spans: [], type: 'text' });
    const last = spans.at(-1);
    if (!more && last?.marks === marks && last.href === href) last.text += text;
    else spans.push({ href, marks: more ? { ...marks, ...more } : marks, text });
  };

  const addImage = ({ alt = '', src, width }) => {
    const uri = imageAddress(src, server);
    if (uri && !scopes.at(-1).rows) add({ alt, type: 'image', uri, width: Number(width) || undefined });
    else write(alt, { label: true });
  };

  const onopentag = (name, attributes) => {
    const scope = { ...scopes.at(-1), ...scopeOf(name, attributes, scopes.at(-1)) };
    const row = scope.rows?.at(-1);
    scopes.push(scope);
    if (OWN_BLOCK.test(name)) spans = undefined;
    if (attributes.id) opening.id = attributes.id;

    if (name === 'br') write('\n');
    if (name === 'hr') add({ type: 'rule' });
    if (name === 'img') addImage(attributes);
    if (name === 'input') opening.task = { done: 'checked' in attributes };
    if (name === 'li') opening.marker = scope.list ? `${scope.list.next++}.` : '•';
    if (name === 'table') add({ rows: scope.rows, type: 'table' });
    if (name === 'tr') scope.rows?.push([]);
    if (row && (name === 'td' || name === 'th')) row.push({ align: attributes.class, spans: (spans = []) });
  };

  const onclosetag = (name) => {
    scopes.pop();
    if (OWN_BLOCK.test(name)) [opening, spans] = [{}, undefined];
  };

  const ontext = (text) => {
    const startsLine = !spans || spans.at(-1)?.text.endsWith('\n');
    const shown = scopes.at(-1).code ? text : (startsLine ? text.trimStart() : text).replace(/[ \t\r\n]+/g, ' ');
    if (shown) write(shown);
  };

  new Parser({ onclosetag, onopentag, ontext }).end(html);

  return blocks;
};
