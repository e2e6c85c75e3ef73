/* The frame of the editor and the preview. Colours and fonts arrive from the app's theme as custom properties. */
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
