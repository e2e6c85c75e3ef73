import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Bar.style';
import { IconButton, SearchField, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';

export const FindBar = ({ matches, onChange, onClose, onRun, value }) => {
  const isIdle = !value || !matches?.total;

  const count = Boolean(value && matches) && (
    <Text aria-live="polite" color="muted" size="caption" style={style.count}>
      {WORDS.editor.matches(matches)}
    </Text>
  );

  return (
    <View row style={[style.bar, style.find]}>
      <View flex>
        <SearchField
          autoFocus
          blurOnSubmit={false}
          icon={undefined}
          label={WORDS.editor.find}
          onChangeText={onChange}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
          onSubmitEditing={() => onRun('findNext')}
          trailing={count}
          value={value}
        />
      </View>
      <View row>
        <IconButton
          disabled={isIdle}
          icon={GLYPHS.previous}
          label={WORDS.editor.previousMatch}
          onPress={() => onRun('findPrevious')}
        />
        <IconButton
          disabled={isIdle}
          icon={GLYPHS.next}
          label={WORDS.editor.nextMatch}
          onPress={() => onRun('findNext')}
        />
        <IconButton icon={GLYPHS.close} label={WORDS.close} onPress={onClose} />
      </View>
    </View>
  );
};

FindBar.propTypes = {
  matches: PropTypes.object,
  onChange: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
  onRun: PropTypes.func.isRequired,
  value: PropTypes.string.isRequired,
};
