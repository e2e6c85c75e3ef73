/** Dots come in a few sizes, by the least number of links that earns each. */
const DOT_SIZES = [
  { least: 24, size: 15 },
  { least: 8, size: 11 },
  { least: 3, size: 8 },
  { least: 1, size: 6 },
  { least: 0, size: 5 },
];

const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A dot is a line of no length with round ends, which lets one path hold thousands. */
export const dotAt = (point) => `M${at(point)}h0.01`;

/** The whole graph as a handful of SVG paths: an element for each note and link would not pan smoothly. */
export const pathsOf = ({ lines, points }) => {
  const dots = DOT_SIZES.map(({ least, size }) => ({ d: '', isLinked: least > 0, least, size }));
  for (const point of points) dots.find(({ least }) => point.links >= least).d += dotAt(point);

  return {
    dots: dots.filter(({ d }) => d).reverse(),
    lines: lines.map(([source, target]) => `M${at(source)}L${at(target)}`).join(''),
  };
};
