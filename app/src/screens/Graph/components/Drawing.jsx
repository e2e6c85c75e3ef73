import PropTypes from 'prop-types';
import { useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { token } from '../../../theme';
import { dotAt, pathsOf } from '../modules/paths';

const CENTRE_SIZE = 18;
const CENTRE_RING = 4;
const SMALLEST_SHRINK = 0.35;
/** With more lines than this they are drawn fainter, or they would hide the dots. */
const MANY_LINES = 500;

/** The lines and dots. They keep their size on screen when zoomed in, and shrink a little when zoomed out. */
export const Drawing = ({ camera: { scale, x, y }, centre, layout, size }) => {
  const { dots, lines } = useMemo(() => pathsOf(layout), [layout]);
  const unit = Math.min(1, Math.max(SMALLEST_SHRINK, Math.sqrt(scale))) / scale;

  return (
    <Svg aria-hidden height={size.height} width={size.width}>
      <G fill="none" transform={`matrix(${scale} 0 0 ${scale} ${x} ${y})`}>
        {/* At a pixel wide or less, lines are drawn by a much faster method. */}
        {lines !== '' && (
          <Path
            d={lines}
            stroke={token('$colorContentFaint')}
            strokeOpacity={layout.lines.length > MANY_LINES ? 0.4 : 0.8}
            strokeWidth={unit / 2}
          />
        )}
        <G strokeLinecap="round">
          {dots.map(({ d, isLinked, size: width }) => (
            <Path
              d={d}
              key={width}
              stroke={token(isLinked ? '$colorContent' : '$colorContentFaint')}
              strokeWidth={width * unit}
            />
          ))}
          {centre && (
            <Path d={dotAt(centre)} stroke={token('$colorContent')} strokeWidth={(CENTRE_SIZE + CENTRE_RING) * unit} />
          )}
          {centre && <Path d={dotAt(centre)} stroke={token('$colorAccent')} strokeWidth={CENTRE_SIZE * unit} />}
        </G>
      </G>
    </Svg>
  );
};

Drawing.propTypes = {
  camera: PropTypes.object.isRequired,
  centre: PropTypes.object,
  layout: PropTypes.object.isRequired,
  size: PropTypes.object.isRequired,
};
