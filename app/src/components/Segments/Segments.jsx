import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Segments.style';
import { Text } from '../Text';

/** One choice out of a few, side by side. Stands in for nano-design's Tabs, which take no accessible name. */
export const Segments = ({ label, onChange, options, style: extra, value }) => (
  <View aria-label={label} role="radiogroup" style={[style.group, extra]}>
    {options.map((option) => {
      const chosen = option.value === value;

      return (
        <Pressable
          aria-checked={chosen}
          key={option.value}
          onPress={() => onChange(option.value)}
          role="radio"
          style={style.target}
        >
          <View style={[style.option, chosen && style.chosen]}>
            <Text bold center color={chosen ? 'base' : 'muted'} size="caption">
              {option.label}
            </Text>
          </View>
        </Pressable>
      );
    })}
  </View>
);

Segments.propTypes = {
  label: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ label: PropTypes.string, value: PropTypes.any })).isRequired,
  style: PropTypes.any,
  value: PropTypes.any,
};
