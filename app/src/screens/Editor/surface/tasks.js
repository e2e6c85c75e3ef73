import { EditorView } from '@codemirror/view';
import { toggleTask } from 'markdown-vault/core';

/** Ticks or unticks the task whose `[` is at `offset`. The caret stays where it is. */
export const toggleTaskAt = (view, offset) => {
  const mark = toggleTask(view.state.sliceDoc(offset, offset + '[ ] '.length), 0)[1];
  view.dispatch({ changes: { from: offset + 1, insert: mark, to: offset + 2 }, userEvent: 'input.task' });
};

/** Lets a task's box be ticked in the editor without opening the keyboard. */
export const tickableTasks = EditorView.domEventHandlers({
  mousedown: ({ target }, view) => {
    const box = !view.state.readOnly && target.closest('.md-box');
    if (box) toggleTaskAt(view, view.posAtDOM(box));
    return Boolean(box);
  },
});
