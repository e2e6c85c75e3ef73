/* Markdown as it is typed, with the rules that the preview shares. */

.md-surface .md-syntax,
.md-surface .md-done {
  color: var(--faint);
}

.md-surface .md-address {
  white-space: nowrap;
}

.md-surface .md-strong,
.md-preview :is(strong, th) {
  font-family: var(--font-bold), system-ui, sans-serif;
  font-weight: 600;
  font-synthesis: style;
}

.md-surface .md-emphasis {
  font-style: italic;
}

.md-surface .md-strike,
.md-surface .md-done {
  text-decoration: line-through;
}

.md-surface .cm-editor .cm-line.md-heading {
  padding-top: 0.2em;
}

.md-surface .md-heading,
.md-preview :is(h1, h2, h3, h4, h5, h6) {
  font-family: var(--font-heading), Georgia, serif;
  font-weight: 600;
  font-synthesis: style;
  line-height: 1.25;
}

.md-surface :is(.md-h1, h1) {
  font-size: 1.75em;
}

.md-surface :is(.md-h2, h2) {
  font-size: 1.42em;
}

.md-surface :is(.md-h3, h3) {
  font-size: 1.2em;
}

.md-surface :is(.md-h4, .md-h5, .md-h6, h4, h5, h6) {
  font-size: 1.08em;
}

.md-surface .md-heading .md-syntax {
  font-family: var(--font-body), system-ui, sans-serif;
  font-size: 0.7em;
  font-weight: 400;
}

.md-surface .md-code,
.md-preview code {
  padding: 0.1em 0.2em;
  border-radius: 4px;
  background: var(--card);
  font-family: var(--font-code), ui-monospace, monospace;
  font-size: 0.84em;
  font-variant-ligatures: none;
}

.md-surface .cm-editor .cm-line.md-block,
.md-surface .cm-editor .cm-line.md-fixed {
  font-family: var(--font-code), ui-monospace, monospace;
  font-size: 0.8em;
  font-variant-ligatures: none;
  line-height: 1.7;
}

.md-surface .md-fixed .md-strong {
  font-family: inherit;
  font-synthesis: weight;
}

.md-surface .cm-editor .cm-line.md-block {
  padding-inline: 12px;
  background: var(--card);
}

.md-surface .cm-editor .cm-line.md-block:not(.md-block + *) {
  padding-top: 8px;
  border-radius: 8px 8px 0 0;
}

.md-surface .cm-editor .md-block + .cm-line:not(.md-block) {
  position: relative;
}

/* The rounded foot of a block is drawn by the line after it, which spares the browser a look ahead. */
.md-surface .cm-editor .md-block + .cm-line:not(.md-block)::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: 0 0 auto;
  height: 8px;
  border-radius: 0 0 8px 8px;
  background: var(--card);
}

.md-surface .cm-editor .cm-line.md-quote {
  padding-inline-start: 12px;
  box-shadow: inset 3px 0 var(--rule);
  color: var(--muted);
}

.md-surface .md-link,
.md-preview a {
  color: inherit;
  cursor: pointer;
  text-decoration: underline 2px var(--underline);
  text-decoration-skip-ink: none;
  text-underline-offset: 3px;
}

.md-surface .md-missing,
.md-preview a.unresolved {
  color: var(--faint);
  text-decoration: underline dotted 1.5px var(--faint);
}

.md-surface .md-tag,
.md-preview a.tag {
  padding: 0.05em 0.4em 0.1em;
  border-radius: 1em;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.9em;
  text-decoration: none;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

.md-surface .md-picture:not(:empty) {
  display: inline-block;
  width: 100%;
  padding-block: 4px;
  text-indent: 0;
  vertical-align: top;
}

.md-surface .md-picture img {
  display: block;
  max-width: 100%;
  max-height: 360px;
  border-radius: 8px;
}

/* Lists. A column of the fixed-pitch marker is 0.6em wide. */

.md-surface .cm-editor .cm-line.md-item {
  padding-inline-start: calc(var(--columns) * 0.6em);
  text-indent: calc(var(--columns) * -0.6em);
}

.md-surface .cm-editor .cm-line.md-item.md-quote {
  padding-inline-start: calc(var(--columns) * 0.6em + 12px);
}

.md-surface .md-marker {
  display: inline-block;
  min-width: calc(var(--columns) * 0.6em);
  color: var(--faint);
  font-family: var(--font-code), ui-monospace, monospace;
  font-variant-ligatures: none;
  line-height: 1;
  text-indent: 0;
  white-space: pre;
}

.md-surface .md-hidden {
  font-size: 0;
}

.md-surface .md-bullet {
  padding-inline: 0.3em;
  background: radial-gradient(circle, var(--text) 0.15em, transparent 0.18em);
  color: transparent;
}

.md-surface .md-box {
  position: relative;
  color: transparent;
  cursor: pointer;
  letter-spacing: -0.2em;
}

.md-surface .md-box::before,
.md-preview input[type='checkbox'] {
  box-sizing: border-box;
  width: 1.15em;
  height: 1.15em;
  border: 1.5px solid var(--text);
  border-radius: 0.3em;
}

.md-surface .md-box::before {
  content: '';
  position: absolute;
  top: calc(50% - 0.55em);
  left: 0;
}

/* A thumb needs more room than the box itself. */
.md-surface .md-box::after {
  content: '';
  position: absolute;
  inset: -0.15em -0.3em -0.15em -1em;
}

.md-surface .md-ticked::before,
.md-preview input[type='checkbox']:checked {
  border-color: var(--on-accent);
  background: var(--accent) center / 80% no-repeat
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='M3 8.5l3.5 3.5L13 4.5' fill='none' stroke='%23000' stroke-width='2.2' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E");
}
