/** The formatting bar, most used first, since a phone shows about seven before it scrolls. */
export const FORMAT_NAMES = [
  'undo',
  'heading',
  'bold',
  'task',
  'bullets',
  'wikilink',
  'tag',
  'italic',
  'indent',
  'outdent',
  'numbers',
  'quote',
  'code',
  'webLink',
  'strike',
  'redo',
];

/** The marks of headings, quotes, lists and tasks at the start of a line. */
export const BLOCK_MARKS = /^(?:[>#*+-]+ +|\d+[.)] +|\[.\] +)+/;

/** Notes further back in the stack than this give up their web views, and get new ones when they come back. */
export const MOST_WEB_VIEWS = 4;

/** The page does its own scrolling, and the formatting bar takes the place of the system's. */
export const WEB_VIEW = {
  automaticallyAdjustContentInsets: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  hideKeyboardAccessoryView: true,
  scrollEnabled: false,
  style: { flex: 1 },
};
