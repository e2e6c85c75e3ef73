import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, IconButton } from '../../../components';
import { formatDateTime, GLYPHS, WORDS } from '../../../modules';
import { token } from '../../../theme';
import { endOf } from '../modules/linkTerms';
import { style } from '../Share.style';

// Android shows a dialog. iOS shows a calendar in the form, which stays while the user looks for the day.
const IS_INLINE = Platform.OS === 'ios';

const dayOf = (date) =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()].map((part) => String(part).padStart(2, '0')).join('-');

/** A day such as "2030-01-31", or none, from the system's calendar. */
export const DayInput = ({ label, onChange, value }) => {
  const [openedAt, setOpenedAt] = useState();
  const shown = value ? formatDateTime(endOf(value)) : WORDS.links.none;

  const handleClose = () => setOpenedAt(undefined);

  const handlePick = (_event, date) => {
    if (!IS_INLINE) handleClose();
    onChange(dayOf(date));
  };

  return (
    <>
      <View row>
        <Button
          aria-label={`${label}: ${shown}`}
          icon={GLYPHS.calendar}
          onPress={openedAt ? handleClose : () => setOpenedAt(new Date())}
          style={style.dayButton}
          variant="quiet"
        >
          {shown}
        </Button>
        {Boolean(value) && <IconButton icon={GLYPHS.close} label={WORDS.clear} onPress={() => onChange('')} />}
      </View>
      {openedAt && (
        <DateTimePicker
          display={IS_INLINE ? 'inline' : 'default'}
          minimumDate={openedAt}
          onDismiss={handleClose}
          onValueChange={handlePick}
          themeVariant={token('$theme')}
          value={value ? endOf(value) : openedAt}
        />
      )}
    </>
  );
};

DayInput.propTypes = {
  label: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  value: PropTypes.string.isRequired,
};
