import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { createLayout } from '../modules/layout';

/** Half of a frame is left for touches and drawing. */
const SLICE_MS = 10;
/** Drawing a large graph costs more than a step does, so it is drawn less often. */
const REDRAW_MS = 120;

/** `{ points, links, settled }` for a graph, renewed as it settles, a slice at a time, while its screen is in view. */
export const useLayout = (graph, centreId) => {
  const isFocused = useIsFocused();
  const layout = useMemo(() => createLayout(graph, centreId), [centreId, graph]);
  const [drawn, setDrawn] = useState();
  const isSettled = drawn?.points === layout.points && drawn.settled;

  useEffect(() => {
    if (!isFocused || isSettled) return undefined;
    let drawnAt = 0;

    let timer = setTimeout(function step() {
      const settled = layout.advance(SLICE_MS);
      if (settled || Date.now() - drawnAt > REDRAW_MS) {
        layout.placeAll();
        drawnAt = Date.now();
        setDrawn({ links: layout.links, points: layout.points, settled });
      }
      if (!settled) timer = setTimeout(step);
    });
    return () => clearTimeout(timer);
  }, [isFocused, isSettled, layout]);

  return drawn;
};
