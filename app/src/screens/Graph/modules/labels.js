import { project } from './camera';

const MOST_LABELS = 30;
const MAX_WIDTH = 140;
const HEIGHT = 18;
const DROP = 8;
/** The first name hangs below a larger dot. */
const FIRST_DROP = 13;
const PADDING = 14;
/** Names keep further apart in a crowd, so that the dots still show between them. */
const GAPS = { crowded: 18, sparse: 2 };
const CROWD = 150;
/** The corner that the zoom buttons cover. */
const CONTROLS = { height: 144, width: 56 };

/** Text cannot be measured ahead of drawing it, so a name's width is estimated from the kinds of its letters. */
const letterWidth = (letter) => {
  if (letter.codePointAt(0) > 0x2000) return 12.5;
  return /[A-Zmw]/.test(letter) ? 8.5 : 6;
};

const widthOf = (title) =>
  Math.min(
    MAX_WIDTH,
    [...title].reduce((sum, letter) => sum + letterWidth(letter), PADDING),
  );

const overlaps = (a, b, gap) =>
  a.left < b.left + b.width + gap && b.left < a.left + a.width + gap && Math.abs(a.top - b.top) < HEIGHT + gap;

/**
 * Boxes for the names that fit in view without touching. `first` always has its place, and then earlier points win, so
 * zooming in reveals lesser notes.
 */
export const placeLabels = (points, camera, view, first) => {
  const inView = [];
  for (const point of first ? [first, ...points.filter((other) => other !== first)] : points) {
    const { x, y } = project(camera, point);
    if (x >= 0 && x <= view.width && y >= 0 && y + DROP + HEIGHT <= view.height) inView.push({ point, x, y });
  }

  const gap = inView.length > CROWD ? GAPS.crowded : GAPS.sparse;
  const labels = [];
  for (const { point, x, y } of inView) {
    const width = widthOf(point.title);
    const drop = point === first ? FIRST_DROP : DROP;
    const labelAt = (top) => {
      const right = view.width - (top + HEIGHT > view.height - CONTROLS.height ? CONTROLS.width : 0);
      return { left: Math.max(0, Math.min(x - width / 2, right - width)), point, top, width };
    };
    // In a crowd, a name above its dot would be taken for another dot's.
    const tops = inView.length > MOST_LABELS ? [y + drop] : [y + drop, y - drop - HEIGHT];
    const label = tops.map(labelAt).find((box) => box.top >= 0 && !labels.some((other) => overlaps(box, other, gap)));
    if (label) labels.push(label);
    if (labels.length === MOST_LABELS) break;
  }
  return labels;
};
