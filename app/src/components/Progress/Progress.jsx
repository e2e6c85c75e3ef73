import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Progress.style';

export const Progress = ({ done, label, total }) => {
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={style.track}
    >
      <View style={[style.bar, { width: `${percent}%` }]} />
    </View>
  );
};

Progress.propTypes = {
  done: PropTypes.number.isRequired,
  label: PropTypes.string.isRequired,
  total: PropTypes.number.isRequired,
};
