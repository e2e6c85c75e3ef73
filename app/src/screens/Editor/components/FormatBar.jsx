import { ScrollView, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { style } from './Bar.style';
import { IconButton } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { FORMAT_NAMES } from '../Editor.constants';

// In a browser a press would move the focus here, and close the keyboard.
const keepFocus = (event) => event.preventDefault();

const FormatBarView = ({ canRedo = false, canUndo = false, closable = false, onRun }) => {
  const disabled = { redo: !canRedo, undo: !canUndo };

  return (
    <View aria-label={WORDS.editor.formatting} onMouseDown={keepFocus} role="toolbar" row style={style.bar}>
      <ScrollView horizontal style={style.fill}>
        {FORMAT_NAMES.map((name) => (
          <IconButton
            disabled={disabled[name]}
            icon={GLYPHS.formats[name]}
            key={name}
            label={WORDS.editor.formats[name]}
            onPress={() => onRun('format', name)}
          />
        ))}
      </ScrollView>
      {closable && (
        <View style={style.end}>
          <IconButton icon={GLYPHS.hideKeyboard} label={WORDS.editor.hideKeyboard} onPress={() => onRun('blur')} />
        </View>
      )}
    </View>
  );
};

FormatBarView.propTypes = {
  canRedo: PropTypes.bool,
  canUndo: PropTypes.bool,
  closable: PropTypes.bool,
  onRun: PropTypes.func.isRequired,
};

/** Sits above the keyboard and below the text, never over it. */
export const FormatBar = memo(FormatBarView);
