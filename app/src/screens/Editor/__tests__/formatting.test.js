import { EditorState } from '@codemirror/state';

import { newNotePath } from '../modules/newNotePath';
import { FORMATS } from '../surface/formatting';

/** Runs a command on text where `|` is the caret, or `«` and `»` enclose the selection, and answers in the same way. */
const format = (name, marked) => {
  const [before, selected, after] = marked.replace('|', '«»').split(/[«»]/);
  const selection = { anchor: before.length, head: before.length + selected.length };
  const view = { state: EditorState.create({ doc: before + selected + after, selection }) };
  view.dispatch = (...specs) => (view.state = view.state.update(...specs).state);
  FORMATS[name](view);

  const { from, to } = view.state.selection.main;
  const text = view.state.doc.toString();
  return `${text.slice(0, from)}«${text.slice(from, to)}»${text.slice(to)}`.replace('«»', '|');
};

it.each([
  ['bold', 'a «word »here', 'a **«word»** here'],
  ['bold', 'a wo|rd', 'a **wo|rd**'],
  ['bold', 'a |', 'a **|**'],
  ['bold', 'a **|**', 'a |'],
  ['bold', '**«word»**', '«word»'],
  ['bold', '**two words|**', '**two words**|'],
  ['bold', '«**word**»', '«word»'],
  ['italic', '**«word»**', '***«word»***'],
  ['italic', '***«word»***', '**«word»**'],
  ['heading', 'Title|', '# Title|'],
  ['heading', '## Title|', '### Title|'],
  ['heading', '### Title|', 'Title|'],
  ['task', '|', '- [ ] |'],
  ['task', '\t- item|', '\t- [ ] item|'],
  ['task', '- [x] done|', 'done|'],
  ['bullets', '> quoted|', '> - quoted|'],
  ['numbers', '«a\n\n- b\n»c', '1. «a\n\n2. b\n»c'],
  ['quote', '> «a\n> b»', '«a\nb»'],
  ['code', 'run «ls» now', 'run `«ls»` now'],
  ['code', '«a\nb»', '```\na\nb|\n```'],
  ['webLink', '«site»', '[site](|)'],
  ['webLink', 'see |', 'see [|]()'],
])('%s turns %j into %j', (name, before, after) => expect(format(name, before)).toBe(after));

it.each([
  ['Compost', 'Garden/Compost.md'],
  ['Compost.md', 'Garden/Compost.md'],
  ['v1.2 plan', 'Garden/v1.2 plan.md'],
  ['Recipes/Soup', 'Recipes/Soup.md'],
  ['./Beds/North.md', 'Garden/Beds/North.md'],
  ['../../Top.md', 'Top.md'],
  ['photo.PNG', undefined],
])('a missing link to %j is created at %j', (target, path) => expect(newNotePath(target, 'Garden/Plan.md')).toBe(path));
