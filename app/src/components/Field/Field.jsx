import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { style } from './Field.style';
import { MAX_FONT_SCALE, token } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A labelled text input with its hint or error beneath. Other props, `ref` included, go to the TextInput. */
export const Field = ({
  error,
  hideLabel = false,
  hint,
  icon,
  label,
  onBlur,
  onFocus,
  style: extra,
  trailing,
  ...others
}) => {
  const [focused, setFocused] = useState(false);

  const handleFocus = (event) => {
    setFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[style.field, extra]}>
      {!hideLabel && (
        <Text aria-hidden bold size="caption">
          {label}
        </Text>
      )}
      <View row style={[style.box, focused && style.focused, error && style.invalid]}>
        {icon && <Icon color="muted" name={icon} style={style.icon} />}
        <TextInput
          aria-invalid={Boolean(error)}
          aria-label={label}
          keyboardAppearance={token('$theme')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={token('$colorContentLight')}
          {...others}
          onBlur={handleBlur}
          onFocus={handleFocus}
          style={style.input}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <Text color={error ? 'error' : 'muted'} role={error ? 'alert' : undefined} size="caption">
          {error || hint}
        </Text>
      )}
    </View>
  );
};

Field.propTypes = {
  error: PropTypes.string,
  hideLabel: PropTypes.bool,
  hint: PropTypes.string,
  icon: PropTypes.string,
  label: PropTypes.string.isRequired,
  onBlur: PropTypes.func,
  onFocus: PropTypes.func,
  style: PropTypes.any,
  trailing: PropTypes.node,
};
