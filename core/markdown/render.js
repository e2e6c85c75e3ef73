import { nameOf } from '../paths.js';
import { anchorId, documentParser, labelOf, parseDocument, plainText } from './document.js';
import { normalizeTag } from './tags.js';

const WEB_ADDRESS = /^(?:https?:)?\/\/([^/?#]+)/i;
const CONTACT_ADDRESS = /^(?:mailto|tel):/i;
const INLINE_IMAGE = /^data:image\/(?:gif|png|jpeg|webp);/i;
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:/i;
const IMAGE_FILE = /\.(?:avif|bmp|gif|jpe?g|png|svg|webp)$/i;
const IMAGE_WIDTH = /(?:^|\|)(\d{1,4})(?:x\d{1,4})?$/;
const OUTSIDE = { target: '_blank', rel: 'noopener noreferrer nofollow' };

/** Whether an embedded file is shown as a picture. */
export const isImagePath = (path) => IMAGE_FILE.test(path);

const escapeHtml = (text) => documentParser().utils.escapeHtml(String(text));

/** An opening tag. Attributes that are null, undefined or false are left out. */
const open = (name, attributes) => {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== null && value !== false)
    .map(([key, value]) => (value === true ? ` ${key}` : ` ${key}="${escapeHtml(value)}"`));
  return `<${name}${written.join('')}>`;
};

const element = (name, attributes, text) => `${open(name, attributes)}${escapeHtml(text)}</${name}>`;

const decodeAddress = (text) => documentParser().utils.lib.mdurl.decode(text, '');

/** A Markdown destination as the target and anchor of a wikilink. `./` says that the note's own folder comes first. */
const vaultLinkOf = (address) => {
  const [path, ...anchor] = address.split('#');
  const target = decodeAddress(path.split('?')[0]);
  return {
    target: target === '' || /^\.{0,2}\//.test(target) ? target : `./${target}`,
    anchor: decodeAddress(anchor.join('#')) || null,
  };
};

const openVaultLink = ({ target, anchor, embed = false }, { resolveLink, interactive }) => {
  const href = target ? resolveLink?.(target, { anchor, embed }) : `#${anchor ? anchorId(anchor) : ''}`;
  return open('a', {
    class: href ? 'wikilink' : 'wikilink unresolved',
    href: href || (interactive && '#'),
    ...(interactive && { 'data-target': target, 'data-anchor': anchor }),
  });
};

const vaultImage = (target, caption, { resolveImage, interactive }) => {
  const src = resolveImage?.(target);
  const alt = caption.replace(IMAGE_WIDTH, '') || nameOf(target);
  const data = interactive && { 'data-target': target };
  return src
    ? open('img', { src, alt, width: IMAGE_WIDTH.exec(caption)?.[1], loading: 'lazy', ...data })
    : element('span', { class: 'missing-image', ...data }, alt);
};

const INLINE_RULES = {
  math: ({ content }) => element('code', { class: 'math' }, content),

  tag: ({ content, meta }, { interactive }) =>
    interactive
      ? element('a', { class: 'tag', href: '#', 'data-tag': normalizeTag(meta.name) }, content)
      : element('span', { class: 'tag' }, content),

  wikilink: ({ meta: { link } }, options) =>
    link.embed && isImagePath(link.target)
      ? vaultImage(link.target, link.alias ?? '', options)
      : `${openVaultLink(link, options)}${escapeHtml(labelOf(link))}</a>`,

  link_open: (token, options) => {
    const href = token.attrGet('href');
    const title = token.attrGet('title');
    if (WEB_ADDRESS.test(href) || CONTACT_ADDRESS.test(href)) return open('a', { href, title, ...OUTSIDE });
    return HAS_SCHEME.test(href) ? '<a>' : openVaultLink(vaultLinkOf(href), options);
  },

  image: (token, options, inLink) => {
    const src = token.attrGet('src');
    const alt = plainText(token.children);
    if (INLINE_IMAGE.test(src)) return open('img', { src, alt });
    const host = WEB_ADDRESS.exec(src)?.[1];
    if (!host) return HAS_SCHEME.test(src) ? escapeHtml(alt) : vaultImage(vaultLinkOf(src).target, alt, options);
    // Loading it would tell that host who reads the note, so it waits for a tap.
    const label = `${alt.replace(IMAGE_WIDTH, '') || 'Image'} (${host})`;
    return inLink
      ? escapeHtml(label)
      : element('a', { class: 'remote-image', href: src, 'data-src': options.interactive && src, ...OUTSIDE }, label);
  },
};

const renderInline = (tokens, options) => {
  const md = documentParser();
  let inLink = false;
  const parts = tokens.map((token, index) => {
    if (token.tag === 'a') inLink = token.nesting > 0;
    if (INLINE_RULES[token.type]) return INLINE_RULES[token.type](token, options, inLink);
    return md.renderer.renderInline([tokens[index]], md.options, {});
  });
  return parts.join('');
};

const checkbox = (inline, offset, { interactive }) =>
  open('input', {
    type: 'checkbox',
    'aria-label': plainText(inline.children) || 'Task',
    checked: inline.meta.done,
    ...(interactive ? { 'data-task': offset } : { disabled: true }),
  });

/**
 * A note as HTML that is safe to show to anyone: no raw HTML, script address, frontmatter or comment gets through.
 * @param {string} body
 * @param {object} [options]
 * @param {(target: string, link: { anchor: string | null, embed: boolean }) => string | undefined} [options.resolveLink]
 *   the address of a note or file in the vault; without one the link is marked `unresolved`
 * @param {(target: string) => string | undefined} [options.resolveImage] the address of an image in the vault
 * @param {boolean} [options.interactive] for the owner's preview: tasks can be ticked, and elements carry
 *   `data-target`, `data-anchor`, `data-tag`, `data-src`, `data-task` and `data-offset`
 */
export const renderNote = (body, options = {}) => {
  const md = documentParser();
  const { tokens, offsetOf } = parseDocument(body);

  const parts = tokens.map((token, index) => {
    if (token.type === 'inline') {
      const task = token.meta ? `${checkbox(token, offsetOf(token, '['), options)} ` : '';
      return task + renderInline(token.children, options);
    }
    if (token.type === 'comment_block') return '';
    if (options.interactive && token.map) token.attrSet('data-offset', offsetOf(token));
    if (token.type === 'math_block') token.attrSet('class', 'math');
    // A class does what markdown-it's inline style does, and passes a strict content security policy.
    const alignment = token.attrGet('style')?.split(':')[1];
    if (alignment) token.attrs = [['class', `align-${alignment}`]];

    const rule = md.renderer.rules[token.type === 'math_block' ? 'code_block' : token.type];
    return rule ? rule(tokens, index, md.options, {}, md.renderer) : md.renderer.renderToken(tokens, index, md.options);
  });
  return parts.join('');
};

/** The distinct targets of what a reader sees embedded: `![[file]]` and images in the vault, outside comments. */
export const findEmbeds = (body) => {
  const targets = new Set();
  renderNote(body, {
    resolveImage: (target) => void targets.add(target),
    resolveLink: (target, { embed }) => void (embed && targets.add(target)),
  });
  return [...targets];
};
