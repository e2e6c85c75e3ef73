/* The rendered note. Headings, links and code share their rules with the editor, in Markdown.css. */
.md-preview {
  overflow: hidden auto;
  overscroll-behavior: contain;
  outline: none;
}

.md-preview .md-page {
  padding: 8px var(--side) 30vh;
  overflow-wrap: break-word;
}

.md-preview :is(p, ul, ol, blockquote, pre, table) {
  margin: 0 0 0.9em;
}

.md-preview :is(h1, h2, h3, h4, h5, h6) {
  margin: 1em 0 0.35em;
}

.md-preview .md-page > :first-child,
.md-preview .md-properties + * {
  margin-top: 0.25em;
}

.md-preview :is(li > ul, li > ol, blockquote > :last-child, dd > p) {
  margin-bottom: 0;
}

.md-preview :is(ul, ol) {
  padding-inline-start: 1.6em;
}

.md-preview li {
  margin: 0.2em 0;
}

.md-preview li.task {
  list-style: none;
}

.md-preview li.done {
  color: var(--faint);
}

.md-preview li.done li:not(.done) {
  color: var(--text);
}

.md-preview input[type='checkbox'] {
  position: relative;
  margin: 0;
  margin-inline: -1.6em 0.2em;
  font: inherit;
  vertical-align: -0.2em;
  cursor: pointer;
  appearance: none;
}

.md-preview input[type='checkbox']::after {
  content: '';
  position: absolute;
  inset: -0.3em -0.5em -0.3em -1em;
}

.md-preview blockquote {
  padding-inline-start: 14px;
  border-inline-start: 3px solid var(--rule);
  color: var(--muted);
}

.md-preview blockquote.callout,
.md-preview pre {
  padding: 12px;
  border: 0;
  border-radius: 8px;
  background: var(--card);
  color: inherit;
}

.md-preview .callout > p:first-child > strong:first-child {
  display: block;
}

.md-preview .callout > p:first-child > strong:first-child::first-letter {
  text-transform: uppercase;
}

.md-preview .callout > p:first-child > strong:first-child + br {
  display: none;
}

.md-preview pre {
  overflow-x: auto;
  line-height: 1.35;
  tab-size: 4;
}

.md-preview pre code {
  padding: 0;
  font-size: 0.8em;
}

.md-preview table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
  font-size: 0.88em;
}

.md-preview :is(th, td) {
  padding: 8px;
  padding-inline: 0 16px;
  border-bottom: 1px solid var(--rule);
  text-align: start;
  vertical-align: top;
}

.md-preview .align-center {
  text-align: center;
}

.md-preview .align-right {
  text-align: right;
}

.md-preview hr {
  margin: 1.5em 0;
  border: 0;
  border-top: 1px solid var(--rule);
}

.md-preview mark {
  border-radius: 3px;
  background: var(--accent);
  color: var(--on-accent);
}

.md-preview a:not([href]) {
  cursor: auto;
  text-decoration: none;
}

.md-preview img {
  max-width: 100%;
  border-radius: 8px;
}

.md-preview :is(.remote-image, .missing-image) {
  display: inline-block;
  box-sizing: border-box;
  max-width: 100%;
  margin-block: 4px;
  padding: 11px 12px;
  border: 1px dashed var(--faint);
  border-radius: 8px;
  color: var(--muted);
  font-size: 0.82em;
  text-decoration: none;
}

.md-preview .remote-image::before {
  content: attr(data-action) ' ';
  color: var(--text);
  font-family: var(--font-bold), system-ui, sans-serif;
}

.md-preview dl {
  margin: 8px 12px;
  font-size: 0.88em;
}

.md-preview dl > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  column-gap: 12px;
  padding: 4px 0;
}

.md-preview dt {
  color: var(--muted);
}

.md-preview dd {
  grid-column: 2;
  margin: 0;
}

.md-preview .md-flash {
  border-radius: 4px;
  animation: md-flash 2.5s ease-in;
}

@keyframes md-flash {
  from {
    background: var(--selection);
  }
}
