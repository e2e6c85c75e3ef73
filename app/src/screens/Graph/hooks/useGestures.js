import { useRef } from 'react';

const DRAG_FROM = 6;
const WHEEL_ZOOM = 0.002;

/** The middle of the fingers on the canvas, and how far apart they are. */
const gripOf = ({ pageX, pageY, touches }, corner) => {
  const [first = { pageX, pageY }, second = first] = touches;
  return {
    fingers: touches.length,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    x: (first.pageX + second.pageX) / 2 - corner.x,
    y: (first.pageY + second.pageY) / 2 - corner.y,
  };
};

/** The `props` that let a view be dragged, pinched, turned with the wheel and tapped. `onMove` gets `from, to, factor`. */
export const useGestures = ({ onMove, onTap }) => {
  const ref = useRef();
  const touch = useRef({ corner: { x: 0, y: 0 } }).current;

  const measure = () => ref.current?.measure((_x, _y, _width, _height, x, y) => (touch.corner = { x, y }));

  const hasMoved = ({ nativeEvent }) => {
    const grip = gripOf(nativeEvent, touch.corner);
    touch.isDragging ||= grip.fingers > 1 || Math.hypot(grip.x - touch.last.x, grip.y - touch.last.y) > DRAG_FROM;
    return touch.isDragging;
  };

  const props = {
    ref,
    onLayout: measure,

    onStartShouldSetResponderCapture: ({ nativeEvent }) => {
      measure();
      touch.last = gripOf(nativeEvent, touch.corner);
      touch.isDragging = touch.last.fingers > 1;
      return false;
    },
    onStartShouldSetResponder: () => true,
    // A drag that starts on a label is taken from it.
    onMoveShouldSetResponderCapture: (event) => Boolean(touch.last) && hasMoved(event),
    onResponderTerminationRequest: () => false,

    onResponderMove: (event) => {
      if (!hasMoved(event)) return;
      const [from, to] = [touch.last, gripOf(event.nativeEvent, touch.corner)];
      if (from.fingers === to.fingers) onMove(from, to, from.span && to.span ? to.span / from.span : 1);
      touch.last = to;
    },
    onResponderRelease: () => {
      if (touch.isDragging) setTimeout(() => (touch.isDragging = false));
      else onTap(touch.last);
    },

    onWheel: ({ deltaY, pageX, pageY }) => {
      const spot = gripOf({ pageX, pageY, touches: [] }, touch.corner);
      onMove(spot, spot, Math.exp(-deltaY * WHEEL_ZOOM));
    },
  };

  // A name that is dragged with a mouse stays under it, so the browser reports a click at the end.
  return { props, wasDragged: () => touch.isDragging };
};
