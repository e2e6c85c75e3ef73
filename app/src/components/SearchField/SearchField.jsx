import PropTypes from 'prop-types';

import { GLYPHS, WORDS } from '../../modules';
import { Field } from '../Field';
import { IconButton } from '../IconButton';

export const SearchField = ({ label, onChangeText, value, ...others }) => (
  <Field
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    hideLabel
    icon={GLYPHS.search}
    label={label}
    onChangeText={onChangeText}
    placeholder={label}
    trailing={
      value ? (
        <IconButton icon={GLYPHS.close} label={WORDS.clear} onPress={() => onChangeText('')} variant="muted" />
      ) : undefined
    }
    value={value}
    {...others}
  />
);

SearchField.propTypes = {
  label: PropTypes.string.isRequired,
  onChangeText: PropTypes.func.isRequired,
  value: PropTypes.string.isRequired,
};
