import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';

import { style } from './Canvas.style';
import { Drawing } from './Drawing';
import { IconButton, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { useGestures } from '../hooks/useGestures';
import { useLayout } from '../hooks/useLayout';
import { fit, move, nearest } from '../modules/camera';
import { placeLabels } from '../modules/labels';

const TAP_REACH = 22;
const ZOOM_STEP = 1.6;

/** A graph to pan, zoom and tap. It stays fitted to the screen until the user moves it. */
export const Canvas = ({ centreId, graph, markedId, onHold, onOpen }) => {
  const [size, setSize] = useState();
  const layout = useLayout(graph, centreId, size);
  const [moved, setMoved] = useState();

  const fitted = useMemo(() => layout && size && fit(layout.points, size), [layout, size]);
  const marked = useMemo(() => layout?.points.find(({ id }) => id === markedId), [layout, markedId]);
  const camera = fitted && (moved ?? fitted);

  const handleMove = (from, to, factor) => camera && setMoved((last) => move(last ?? fitted, from, to, factor));

  const handleTap = (spot) => {
    const point = camera && nearest(layout.points, camera, spot, TAP_REACH);
    if (point) onOpen(point.id);
  };

  const handleZoom = (factor) => {
    const middle = { x: size.width / 2, y: size.height / 2 };
    handleMove(middle, middle, factor);
  };

  const gestures = useGestures({ onMove: handleMove, onTap: handleTap });

  return (
    <View flex onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}>
      <View
        {...gestures.props}
        aria-busy={!layout?.settled}
        aria-label={WORDS.graph.canvas}
        role="group"
        style={style.canvas}
      >
        {camera && <Drawing camera={camera} centre={marked} layout={layout} size={size} />}
        {camera &&
          placeLabels(layout.points, camera, size, marked).map(({ left, point: { id, title }, top, width }) => (
            <Pressable
              key={id}
              onLongPress={() => onHold(id)}
              onPress={() => gestures.wasDragged() || onOpen(id)}
              role="button"
              style={[style.label, { left, top, width }]}
            >
              <View style={[style.tag, id === markedId && style.marked]}>
                <Text
                  bold={id === markedId}
                  color={id === markedId ? 'onAccent' : 'content'}
                  lines={1}
                  maxFontSizeMultiplier={1.2}
                  size="tiny"
                >
                  {title}
                </Text>
              </View>
            </Pressable>
          ))}
      </View>

      <View style={style.controls}>
        <IconButton
          icon={GLYPHS.zoomIn}
          label={WORDS.graph.zoomIn}
          onPress={() => handleZoom(ZOOM_STEP)}
          variant="quiet"
        />
        <IconButton
          icon={GLYPHS.zoomOut}
          label={WORDS.graph.zoomOut}
          onPress={() => handleZoom(1 / ZOOM_STEP)}
          variant="quiet"
        />
        <IconButton icon={GLYPHS.fit} label={WORDS.graph.fit} onPress={() => setMoved(undefined)} variant="quiet" />
      </View>
    </View>
  );
};

Canvas.propTypes = {
  centreId: PropTypes.string,
  graph: PropTypes.object.isRequired,
  markedId: PropTypes.string,
  onHold: PropTypes.func.isRequired,
  onOpen: PropTypes.func.isRequired,
};
