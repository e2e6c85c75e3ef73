import { project } from './camera';

const MOST_LABELS = 36;
const MAX_WIDTH = 132;
const HEIGHT = 20;
const GAP = 6;
const DROP = 7;
const NARROW_LETTER = 6.2;
const WIDE_LETTER = 12;
const PADDING = 12;
const WIDE_FROM = 0x2000;

const widthOf = (title) => {
  let width = PADDING;
  for (const letter of title) width += letter.codePointAt(0) < WIDE_FROM ? NARROW_LETTER : WIDE_LETTER;
  return Math.min(width, MAX_WIDTH);
};

const overlaps = (a, b) =>
  a.left < b.left + b.width + GAP && b.left < a.left + a.width + GAP && Math.abs(a.top - b.top) < HEIGHT + GAP;

/** Boxes for the names that fit in view without touching. Earlier points win, so zooming in reveals lesser notes. */
export const placeLabels = (points, camera, view) => {
  const labels = [];
  for (const point of points) {
    const { x, y } = project(camera, point);
    if (x < 0 || x > view.width || y < 0 || y + DROP + HEIGHT > view.height) continue;

    const width = widthOf(point.title);
    const label = { left: Math.max(0, Math.min(x - width / 2, view.width - width)), point, top: y + DROP, width };
    if (!labels.some((other) => overlaps(label, other))) labels.push(label);
    if (labels.length === MOST_LABELS) break;
  }
  return labels;
};
