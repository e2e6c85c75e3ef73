import PropTypes from 'prop-types';
import { unstable_createElement as createElement } from 'react-native-web';

import { style } from '../Share.style';

/** A day such as "2030-01-31", or none, from the browser's date input. */
export const DayInput = ({ label, onChange }) => {
  // A half-typed date reads as empty, which would make a link that never ends.
  const report = ({ target: { validity, value } }) => onChange(validity.badInput ? 'incomplete' : value);

  return createElement('input', {
    'aria-label': label,
    onBlur: report,
    onChange: report,
    style: style.dayBox,
    type: 'date',
  });
};

DayInput.propTypes = { label: PropTypes.string.isRequired, onChange: PropTypes.func.isRequired };
