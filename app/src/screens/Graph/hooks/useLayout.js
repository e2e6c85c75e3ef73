import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { createLayout } from '../modules/layout';

/** Half of a frame is left for touches and drawing. */
const SLICE_MS = 10;
/** Drawing a large graph costs more than a step does, so it is drawn less often. */
const REDRAW_MS = 120;
const MAX_STRETCH = 1.5;

/** `{ points, lines, settled }` for a graph, renewed as it settles, a slice at a time, while its screen is in view. */
export const useLayout = (graph, centreId, size) => {
  const isFocused = useIsFocused();
  const layout = useMemo(() => createLayout(graph, centreId), [centreId, graph]);
  const [drawn, setDrawn] = useState();
  const stretch = size && Math.min(MAX_STRETCH, Math.max(1 / MAX_STRETCH, size.height / size.width));
  const isSettled = drawn?.layout === layout && drawn.stretch === stretch && drawn.settled;

  useEffect(() => {
    if (!isFocused || !stretch || isSettled) return undefined;
    let drawnAt = 0;

    let timer = setTimeout(function step() {
      const settled = layout.advance(SLICE_MS);
      if (settled || Date.now() - drawnAt > REDRAW_MS) {
        drawnAt = Date.now();
        setDrawn({ ...layout.snapshot(stretch), layout, settled, stretch });
      }
      if (!settled) timer = setTimeout(step);
    });
    return () => clearTimeout(timer);
  }, [isFocused, isSettled, layout, stretch]);

  return drawn;
};
