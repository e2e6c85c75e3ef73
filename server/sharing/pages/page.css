@font-face {
  font-family: Outfit;
  font-display: swap;
  src: url(text.woff2);
}
@font-face {
  font-family: Outfit;
  font-display: swap;
  font-weight: 600;
  src: url(text-bold.woff2);
}
@font-face {
  font-family: Newsreader;
  font-display: swap;
  font-weight: 600;
  src: url(heading.woff2);
}

:root {
  --base: #fffefe;
  --card: #f0f0f0;
  --rule: #dddddd;
  --text: #000000;
  --muted: #555555;
  --accent: #fef984;
  --error: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --base: #000000;
    --card: #222222;
    --rule: #3a3a3a;
    --text: #ffffff;
    --muted: #999999;
    --error: #ff8a80;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0 auto;
  max-width: 44rem;
  padding: 0 16px 64px;
  background: var(--base);
  color: var(--text);
  font:
    1.0625rem/1.55 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 1.4em 0 0.4em;
  font-family: Newsreader, Georgia, serif;
  font-weight: 600;
  line-height: 1.2;
}
h1 {
  font-size: 1.625rem;
}
h2 {
  font-size: 1.375rem;
}
main > h1,
.notice h1 {
  margin: 16px 0 4px;
  font-size: 2rem;
}
a[href] {
  color: inherit;
  text-underline-offset: 3px;
}
mark {
  padding: 0 4px;
  border-radius: 4px;
  background: var(--accent);
  color: #000000;
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
.muted {
  margin: 0 0 24px;
  color: var(--muted);
  font-size: 0.875rem;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 68px;
  padding: 12px 0;
}
.wordmark {
  font-weight: 600;
  white-space: nowrap;
}
.wordmark mark {
  margin-left: 2px;
}
.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 32px;
  background: var(--card);
  font:
    600 0.875rem Outfit,
    system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.pill.accent {
  width: 100%;
  min-height: 48px;
  margin-top: 16px;
  background: var(--accent);
  color: #000000;
  font-size: 1.0625rem;
}
.pill:active,
.rows a:active {
  opacity: 0.6;
}

.notice {
  max-width: 26rem;
  margin: 10vh auto 0;
}
.notice p {
  margin: 8px 0 0;
  color: var(--muted);
}
.notice label {
  display: block;
  margin: 24px 0 4px;
  font-size: 0.875rem;
  font-weight: 600;
}
.notice input {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.notice .problem {
  color: var(--error);
  font-size: 0.875rem;
}

.avatar {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-top: 24px;
  border-radius: 50%;
  background: var(--accent);
  color: #000000;
  font-size: 1.5rem;
  font-weight: 600;
  text-transform: uppercase;
}
.bio {
  white-space: pre-line;
}
.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}
.rows a {
  display: flex;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
  margin-top: 8px;
  padding: 8px 16px;
  border-radius: 8px;
  background: var(--card);
  font-weight: 600;
  text-decoration: none;
}
.rows time {
  flex: none;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}

article :is(p, li, h1, h2, h3, h4, h5, h6) {
  unicode-bidi: plaintext;
}
article :is(ul, ol) {
  padding-left: 24px;
}
article img {
  max-width: 100%;
  height: auto;
  border-radius: 8px;
}
article hr {
  margin: 24px 0;
  border: 0;
  border-top: 1px solid var(--rule);
}
code {
  padding: 2px 4px;
  border-radius: 4px;
  background: var(--card);
  font:
    0.875em 'JetBrains Mono',
    ui-monospace,
    monospace;
}
pre {
  padding: 16px;
  border-radius: 8px;
  background: var(--card);
  white-space: pre-wrap;
}
pre code {
  padding: 0;
}
blockquote {
  margin: 16px 0;
  padding: 0 16px;
  border-left: 3px solid var(--rule);
  color: var(--muted);
}
blockquote.callout {
  padding: 1px 16px;
  border: 0;
  border-radius: 8px;
  background: var(--card);
  color: inherit;
}
table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
  overflow-wrap: normal;
}
th,
td {
  padding: 8px 16px 8px 0;
  border-bottom: 1px solid var(--rule);
  text-align: start;
}
.align-center {
  text-align: center;
}
.align-right {
  text-align: right;
}
.task {
  list-style: none;
}
.task input {
  margin: 0 4px 0 -22px;
}
.task.done {
  color: var(--muted);
}
.tag,
.missing-image {
  padding: 2px 8px;
  border-radius: 32px;
  background: var(--card);
  font-size: 0.875em;
}
.missing-image {
  border-radius: 4px;
  color: var(--muted);
}
