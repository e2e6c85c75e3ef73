/* The editor and the preview. Colours and fonts arrive from the app's theme as custom properties. */
.md-surface {
  --gutter: 16px;
  --measure: 720px;
  --side: max(var(--gutter), (100% - var(--measure)) / 2);
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: var(--base);
  color: var(--text);
  font-family: var(--font-body), system-ui, sans-serif;
  font-size: calc(17px * var(--scale));
  line-height: 1.55;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

.md-surface ::selection {
  background: var(--selection);
}

.md-surface .md-pane {
  position: absolute;
  inset: 0;
}

.md-surface .md-pane[inert] {
  visibility: hidden;
}

.md-surface .cm-editor {
  height: 100%;
  outline: none;
}

.md-surface .cm-editor .cm-scroller {
  overflow-x: hidden;
  overscroll-behavior: contain;
  font-family: inherit;
  line-height: inherit;
}

.md-surface .cm-editor .cm-content {
  min-width: 0;
  padding: 8px var(--side) 30vh;
  caret-color: var(--text);
}

.md-surface .cm-editor .cm-line {
  padding: 0;
}

.md-surface .cm-editor .cm-panels {
  border: 0;
}

.md-surface .cm-editor .cm-placeholder,
.md-surface .cm-editor .cm-specialChar {
  color: var(--faint);
}

.md-surface .cm-editor .cm-searchMatch {
  border-radius: 3px;
  background: var(--selection);
}

.md-surface .cm-editor .cm-searchMatch-selected,
.md-surface .cm-editor .cm-searchMatch-selected * {
  background: var(--accent);
  color: var(--on-accent);
  box-shadow: 0 0 0 1.5px var(--on-accent);
}

.md-surface :is(.md-revealed, .md-highlight) {
  border-radius: 3px;
  background: var(--selection);
}

/* Markdown as it is typed */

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

/* Frontmatter */

.md-surface .md-properties {
  padding-bottom: 8px;
}

.md-surface .md-properties button {
  display: flex;
  align-items: center;
  gap: 8px;
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 4px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-size: 0.82em;
  text-align: start;
  cursor: pointer;
}

.md-surface .md-properties button:active {
  opacity: 0.6;
}

.md-surface .md-properties button::before {
  content: '';
  flex: none;
  width: 6px;
  height: 6px;
  margin-inline-end: 2px;
  border: solid currentColor;
  border-width: 0 1.5px 1.5px 0;
  transform: rotate(-45deg);
}

.md-surface .md-properties button[aria-expanded='true']::before {
  transform: translateY(-2px) rotate(45deg);
}

.md-surface .md-properties .md-summary {
  flex: 1;
  width: 0;
  overflow: hidden;
  color: var(--muted);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.md-surface .md-properties .md-invalid {
  color: var(--danger);
  white-space: normal;
}

/* Suggestions */

.md-surface .cm-editor .cm-tooltip.cm-tooltip-autocomplete {
  overflow: hidden;
  border: 1px solid var(--rule);
  border-radius: 8px;
  background: var(--base);
}

.md-surface .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul {
  width: min(360px, 100vw - 2 * var(--gutter));
  max-height: 242px;
  font-family: inherit;
}

.md-surface .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li {
  display: flex;
  flex-direction: column;
  justify-content: center;
  box-sizing: border-box;
  min-height: 44px;
  padding: 4px 12px;
  font-size: 0.94em;
}

.md-surface .cm-editor .cm-tooltip-autocomplete li > span {
  margin: 0;
  overflow: hidden;
  font-style: normal;
  text-overflow: ellipsis;
}

.md-surface .cm-editor .cm-completionDetail {
  font-size: 0.75em;
  opacity: 0.7;
}

.md-surface .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected] {
  background: var(--accent);
  color: var(--on-accent);
}

/* Other people */

.md-surface .md-peer-selection {
  background: color-mix(in srgb, var(--peer) 28%, transparent);
}

.md-surface .md-peer-caret {
  position: relative;
  margin-inline: -1px;
  border-inline-start: 2px solid var(--peer);
  pointer-events: none;
}

.md-surface .md-peer-caret::after {
  content: attr(data-name);
  position: absolute;
  bottom: 100%;
  left: -2px;
  max-width: 10em;
  overflow: hidden;
  padding: 0 4px;
  border-radius: 4px 4px 4px 0;
  background: var(--peer);
  color: #fff;
  font: 11px/14px var(--font-body), system-ui, sans-serif;
  text-indent: 0;
  text-overflow: ellipsis;
  white-space: nowrap;
}
