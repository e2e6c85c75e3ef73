import { forceLink, forceManyBody, forceSimulation, forceX, forceY } from 'd3-force';

/** Only this many of the best-linked notes are simulated, so a step stays short in a vault of any size. */
const MOST_SIMULATED = 350;
const STEPS = 160;
const LINK_LENGTH = 46;
const REPULSION = -150;
const GRAVITY = 0.07;
const SATELLITE_SPACING = 7;
const OUTER_SPACING = 14;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Puts `point` in the `index`th place of an even spiral around `centre`, outside the radius `clear`. */
const placeOnSpiral = (point, centre, index, spacing, clear) => {
  const radius = Math.sqrt(clear * clear + spacing * spacing * index);
  point.x = centre.x + radius * Math.cos(index * GOLDEN_ANGLE + centre.x);
  point.y = centre.y + radius * Math.sin(index * GOLDEN_ANGLE + centre.x);
};

/** The other notes gather around a neighbour that has a place. Those that reach none form a ring outside. */
const placeTheRest = (points, simulated) => {
  const placed = new Set(simulated);
  const gather = (hubs) => {
    for (const hub of hubs) {
      hub.neighbours
        .filter((point) => !placed.has(point))
        .forEach((point, index) => {
          placeOnSpiral(point, hub, index, SATELLITE_SPACING, 2 * SATELLITE_SPACING);
          placed.add(point);
          hubs.push(point);
        });
    }
  };
  gather([...simulated]);

  const clear = Math.max(0, ...simulated.map(({ x, y }) => Math.hypot(x, y))) + LINK_LENGTH;
  let index = 0;
  for (const point of points) {
    if (placed.has(point)) continue;
    placeOnSpiral(point, { x: 0, y: 0 }, index++, OUTER_SPACING, simulated.length ? clear : 0);
    placed.add(point);
    gather([point]);
  }
};

/**
 * Lays out `{ nodes, edges }`, with the note `centreId` in the middle if given. `advance` simulates for about
 * `milliseconds` and says whether it has settled. `snapshot` gives `{ points, lines }` to draw, best-linked first, with
 * heights multiplied by `stretch`, so that a round graph can fill a tall screen.
 */
export const createLayout = ({ edges, nodes }, centreId) => {
  const byId = new Map(nodes.map((node) => [node.id, { ...node, neighbours: [] }]));
  const links = edges.map(({ from, to }) => ({ source: byId.get(from), target: byId.get(to) }));
  for (const { source, target } of links) {
    source.neighbours.push(target);
    target.neighbours.push(source);
  }

  const centre = byId.get(centreId);
  if (centre) Object.assign(centre, { fx: 0, fy: 0 });
  const rankOf = (point) => (point === centre ? links.length + 1 : point.neighbours.length);
  const points = [...byId.values()].sort((a, b) => rankOf(b) - rankOf(a));

  const isSmall = points.length <= MOST_SIMULATED;
  const simulated = isSmall ? points : points.slice(0, MOST_SIMULATED).filter(rankOf);
  const isSimulated = new Set(simulated);
  const springs = links.filter(({ source, target }) => isSimulated.has(source) && isSimulated.has(target));

  const simulation = forceSimulation(simulated)
    .stop()
    .force('links', forceLink(springs).distance(LINK_LENGTH))
    .force('charge', forceManyBody().strength(REPULSION))
    .force('x', forceX().strength(GRAVITY))
    .force('y', forceY().strength(GRAVITY));
  simulation.alphaDecay(1 - simulation.alphaMin() ** (1 / STEPS));
  const isSettled = () => simulation.alpha() < simulation.alphaMin();

  const advance = (milliseconds) => {
    const deadline = Date.now() + milliseconds;
    do simulation.tick();
    while (!isSettled() && Date.now() < deadline);
    return isSettled();
  };

  const snapshot = (stretch) => {
    placeTheRest(points, simulated);
    const drawn = new Map(
      points.map(({ id, neighbours, title, x, y }) => [id, { id, links: neighbours.length, title, x, y: y * stretch }]),
    );
    return { lines: edges.map(({ from, to }) => [drawn.get(from), drawn.get(to)]), points: [...drawn.values()] };
  };

  return { advance, snapshot };
};
