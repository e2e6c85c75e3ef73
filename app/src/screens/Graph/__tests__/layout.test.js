import { fit, move, nearest, project } from '../modules/camera';
import { placeLabels } from '../modules/labels';
import { createLayout } from '../modules/layout';

const VIEW = { height: 600, width: 390 };

/** The first `linked` notes each link to an earlier one; the rest link to nothing. */
const settle = (count, linked, centreId) => {
  const nodes = Array.from({ length: count }, (_, index) => ({ id: `n${index}`, title: `Note ${index}` }));
  const edges = nodes.slice(1, linked).map(({ id }, index) => ({ from: id, to: `n${Math.floor(index / 3)}` }));
  const layout = createLayout({ edges, nodes }, centreId);
  while (!layout.advance(50));
  return layout.snapshot(1).points;
};

it.each([
  [1, 0],
  [40, 30],
  [3000, 2000],
  [500, 0],
])('gives each of %i notes, %i of them linked, a place of its own in view', (count, linked) => {
  const points = settle(count, linked);
  const camera = fit(points, VIEW);
  const drawn = points.map((point) => project(camera, point));

  expect(new Set(drawn.map(({ x, y }) => `${x} ${y}`)).size).toBe(count);
  expect(drawn.filter(({ x, y }) => !(x >= 0 && x <= VIEW.width && y >= 0 && y <= VIEW.height))).toEqual([]);
});

it('names the chosen note first, and never lets two names touch', () => {
  const points = settle(200, 200, 'n150');
  const labels = placeLabels(points, fit(points, VIEW), VIEW);
  const touching = (a, b) =>
    a !== b && Math.abs(a.top - b.top) < 18 && a.left < b.left + b.width && b.left < a.left + a.width;

  expect(labels[0].point).toMatchObject({ id: 'n150', x: 0, y: 0 });
  expect(labels.length).toBeGreaterThan(5);
  expect(labels.some((a) => labels.some((b) => touching(a, b)))).toBe(false);
});

it('keeps the note under the fingers there while pinching, and finds it on a tap', () => {
  const points = settle(40, 40);
  const before = fit(points, VIEW);
  const fingers = project(before, points[7]);
  const after = move(before, fingers, { x: 10, y: 20 }, 2.5);

  expect(after.scale).toBeCloseTo(before.scale * 2.5);
  expect(nearest(points, after, { x: 12, y: 18 }, 22)).toBe(points[7]);
  expect(nearest(points, after, { x: -9000, y: 0 }, 22)).toBeUndefined();
});
