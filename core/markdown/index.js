export { anchorId, findAnchor, findHeadings, toggleTask } from './document.js';
export { contentStart, frontmatterRange, readFrontmatter } from './frontmatter.js';
export { findLinks, lineAround, rewriteLinks } from './links.js';
export { outlineNote, titleOf } from './outline.js';
export { findEmbeds, isImagePath, renderNote } from './render.js';
export { matchTag, normalizeTag } from './tags.js';
export { matchWikilink } from './wikilink.js';
