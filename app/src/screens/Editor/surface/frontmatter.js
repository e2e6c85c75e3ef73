import { Prec, StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView, keymap, WidgetType } from '@codemirror/view';
import { frontmatterRange, readFrontmatter } from 'markdown-vault/core';

import { element } from './dom';

/** Longer frontmatter still counts, but is shown as text, since it is looked for at every keystroke. */
const LONGEST_FOLDED = 32_768;
const FIRST_LOOK = 2048;

const setOpen = StateEffect.define();

const rangeWithin = (doc, length) => frontmatterRange(doc.sliceString(0, doc.lineAt(Math.min(length, doc.length)).to));

/** The end of the closing fence's line, or 0 in a note with no frontmatter. */
export const frontmatterEnd = (doc) => {
  if (doc.sliceString(0, 3) !== '---') return 0;
  const range = rangeWithin(doc, FIRST_LOOK) ?? rangeWithin(doc, LONGEST_FOLDED);
  return range ? doc.lineAt(range.yamlEnd).to : 0;
};

/** The button that stands for frontmatter: the names of its properties, or why they cannot be read. */
export const propertiesButton = ({ error, properties }, isOpen, labels) => {
  const summary = error
    ? element('span', { className: 'md-summary md-invalid' }, `${labels.invalidProperties} ${error}`)
    : element('span', { className: 'md-summary' }, Object.keys(properties).join(', '));
  const title = element('span', { className: 'md-strong' }, labels.properties);
  const button = element('button', { type: 'button' }, title, ' ', summary);
  button.setAttribute('aria-expanded', isOpen);
  return button;
};

class Properties extends WidgetType {
  constructor(source, isOpen, labels) {
    super();
    Object.assign(this, { isOpen, labels, source });
  }

  eq({ isOpen, source }) {
    return isOpen === this.isOpen && source === this.source;
  }

  toDOM(view) {
    const button = propertiesButton(readFrontmatter(this.source), this.isOpen, this.labels);
    button.onmousedown = (event) => event.preventDefault();
    button.onclick = () => {
      const end = this.source.length;
      const isCaretHidden = this.isOpen && view.state.selection.main.from <= end;
      const selection = isCaretHidden ? { anchor: Math.min(end + 1, view.state.doc.length) } : undefined;
      view.dispatch({ effects: setOpen.of(!this.isOpen), selection });
    };
    return element('div', { className: 'md-properties' }, button);
  }
}

/** Shows frontmatter as one folded row. It opens on a tap, and whenever the caret goes into it. */
export const foldedFrontmatter = (labels) => {
  const describe = (doc, end, isOpen) => {
    if (!end) return { decorations: Decoration.none, end, isOpen };
    const widget = new Properties(doc.sliceString(0, end), isOpen, labels);
    const decoration = isOpen
      ? Decoration.widget({ block: true, side: -1, widget }).range(0)
      : Decoration.replace({ block: true, widget }).range(0, end);
    return { decorations: Decoration.set(decoration), end, isOpen };
  };

  const holdsCaret = ({ selection }, end) => end > 0 && selection.main.head <= end;

  const field = StateField.define({
    create: (state) => {
      const end = frontmatterEnd(state.doc);
      return describe(state.doc, end, holdsCaret(state, end));
    },
    update: (value, { changes, docChanged, effects, newDoc, newSelection }) => {
      const isTouched = docChanged && (!value.end || changes.touchesRange(0, value.end));
      const end = isTouched ? frontmatterEnd(newDoc) : value.end;
      const asked = effects.find((effect) => effect.is(setOpen))?.value;
      const isOpen = holdsCaret({ selection: newSelection }, end) || (asked ?? value.isOpen);
      return isTouched || isOpen !== value.isOpen ? describe(newDoc, end, isOpen) : value;
    },
    provide: (self) => EditorView.decorations.from(self, ({ decorations }) => decorations),
  });

  // Backspace at the start of the body would join it to the closing fence, which cannot be seen while it is folded.
  const openInstead = (view) => {
    const { end, isOpen } = view.state.field(field);
    const { empty, head } = view.state.selection.main;
    if (!end || isOpen || !empty || head !== end + 1) return false;
    view.dispatch({ effects: setOpen.of(true) });
    return true;
  };

  return [field, Prec.high(keymap.of([{ key: 'Backspace', run: openInstead }]))];
};
