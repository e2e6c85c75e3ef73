// A camera is `{ scale, x, y }`: a point of the graph is drawn at `point * scale + { x, y }`.

const MIN_SCALE = 0.04;
const MAX_SCALE = 6;
const MAX_FITTED_SCALE = 2.2;
const FIT_MARGIN = 36;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const project = (camera, { x, y }) => ({ x: x * camera.scale + camera.x, y: y * camera.scale + camera.y });

/** The camera that shows every point in a view of the given size. */
export const fit = (points, { height, width }) => {
  const box = { bottom: -Infinity, left: Infinity, right: -Infinity, top: Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }

  const across = (width - 2 * FIT_MARGIN) / (box.right - box.left || 1);
  const down = (height - 2 * FIT_MARGIN) / (box.bottom - box.top || 1);
  const scale = clamp(Math.min(across, down), MIN_SCALE, MAX_FITTED_SCALE);
  return { scale, x: (width - (box.left + box.right) * scale) / 2, y: (height - (box.top + box.bottom) * scale) / 2 };
};

/** Zooms by `factor` while what was under `from` moves to `to`: a drag, a pinch or a turn of the wheel. */
export const move = (camera, from, to, factor) => {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / camera.scale;
  return { scale, x: to.x - (from.x - camera.x) * ratio, y: to.y - (from.y - camera.y) * ratio };
};

/** The point drawn nearest to `spot`, if it is within `reach`. */
export const nearest = (points, camera, spot, reach) => {
  let best;
  let least = reach;
  for (const point of points) {
    const { x, y } = project(camera, point);
    const distance = Math.hypot(x - spot.x, y - spot.y);
    if (distance < least) [best, least] = [point, distance];
  }
  return best;
};
