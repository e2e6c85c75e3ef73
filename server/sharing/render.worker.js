import { renderNote } from '../../core/markdown/render.js';

/** A note's bytes as HTML in which each vault image has the address `embed:<its place in targets>`. */
export default ({ buffer, byteOffset, length }) => {
  const places = new Map();
  const resolveImage = (target) => {
    if (!places.has(target)) places.set(target, places.size);
    return `embed:${places.get(target)}`;
  };
  const html = renderNote(Buffer.from(buffer, byteOffset, length).toString(), { resolveImage });
  // A wide table scrolls, which a keyboard must be able to do too.
  return { html: html.replaceAll('<table>', '<table tabindex="0">'), targets: [...places.keys()] };
};
