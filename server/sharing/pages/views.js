import { markup, trusted } from './html.js';
import { profileAddress } from '../profiles.js';

/**
 * What a page shows. `appPath` is where the app shows the same; only an `indexed` page is for search engines.
 * @typedef {{ title: string, main: (base: string) => object, status?: number, appPath?: string, indexed?: boolean }} View
 */

const PRODUCT = 'Markdown Vault';
const DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const REFUSALS = { 404: 'Nothing here', 410: 'Link expired', 429: 'Link locked' };
const FIRST_HEADING = /^<h1 [^>]*>([^<]*)<\/h1>/;

const day = (time) => markup`<time datetime="${time}">${DAY.format(new Date(time))}</time>`;

const appLink = (appPath, serverUrl) =>
  markup`<a class="pill" href="mdvault://${appPath}${appPath.includes('?') ? '&' : '?'}server=${encodeURIComponent(serverUrl)}">Open in the app</a>`;

/** @param {View} view */
export const layout = ({ title, main, appPath, indexed }, { base, serverUrl }) => markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
${!indexed && markup`<meta name="robots" content="noindex">`}
<title>${title} · ${PRODUCT}</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="${base}/pages/page.css">
<header>
  <span class="wordmark" role="img" aria-label="${PRODUCT}">markdown<mark>vault</mark></span>
  ${appPath && appLink(appPath, serverUrl)}
</header>
<main>${main(base)}</main>
</html>
`;

const passwordField = (refusal) => markup`
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="off" required autofocus${
    refusal && markup` aria-invalid="true" aria-describedby="problem"`
  }>
  ${refusal && markup`<p id="problem" class="problem" role="alert">${refusal.message}</p>`}`;

/** What a share link shows until the reader asks for the note. @returns {View} */
export const gatePage = ({ token, passwordRequired, viewsLimited, refusal }) => ({
  title: 'Shared note',
  status: refusal?.status,
  appPath: `shared/${token}`,
  main: (base) => markup`<form class="notice" method="post" action="${base}/shared/${token}">
  <h1>A note was shared with you</h1>
  <p>${passwordRequired ? 'Enter the password that came with the link.' : 'You need no account to read it.'}</p>
  ${viewsLimited && markup`<p>This link can be opened only a set number of times.</p>`}
  ${passwordRequired && passwordField(refusal)}
  <button class="pill accent">Open note</button>
</form>`,
});

/** A shared note, or with an `author` a published one. @returns {View} */
export const notePage = ({ id, title, html, updatedAt, author }) => {
  const heading = markup`${title}`.text;
  // Many notes open with their own title, which the page already shows.
  const body = html.replace(FIRST_HEADING, (tag, text) => (text.replaceAll("'", '&#39;') === heading ? '' : tag));
  const byline = (base) => markup`<a href="${profileAddress(base, author.handle)}">${author.displayName}</a> · `;
  return {
    title,
    indexed: Boolean(author),
    appPath: author && `profile/${author.handle}?docId=${id}`,
    main: (base) => markup`<h1 dir="auto">${title}</h1>
<p class="muted">${author && byline(base)}${day(updatedAt)}</p>
<article>${trusted(body)}</article>`,
  };
};

const noteRow = ({ url, title, updatedAt }) =>
  markup`<li><a href="${url}"><span dir="auto">${title}</span>${day(updatedAt)}</a></li>`;

/** @returns {View} */
export const profilePage = ({ handle, displayName, bio, documents }) => ({
  title: displayName,
  indexed: documents.length > 0,
  appPath: `profile/${handle}`,
  main: () => markup`<div class="avatar" aria-hidden="true">${[...displayName][0]}</div>
<h1 dir="auto">${displayName}</h1>
<p class="muted">@${handle}</p>
${bio && markup`<p class="bio" dir="auto">${bio}</p>`}
<h2>Published</h2>
${documents.length > 0 ? markup`<ul class="rows">${documents.map(noteRow)}</ul>` : markup`<p class="muted">Nothing yet.</p>`}`,
});

/** @returns {View} */
export const refusalPage = ({ status, message }) => ({
  title: REFUSALS[status] ?? 'This page cannot be shown',
  status,
  main: () =>
    markup`<div class="notice"><h1>${REFUSALS[status] ?? 'This page cannot be shown'}</h1><p>${message}</p></div>`,
});
