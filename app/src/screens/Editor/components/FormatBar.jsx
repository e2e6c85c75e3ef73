import { ScrollView, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { style } from './Bar.style';
import { FormatButton } from './FormatButton';
import { IconButton } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { FORMAT_NAMES } from '../Editor.constants';

// In a browser a press would move the focus here, and close the keyboard.
const keepFocus = (event) => event.preventDefault();

const FormatBarView = ({ closable = false, session }) => (
  <View aria-label={WORDS.editor.formatting} onMouseDown={keepFocus} role="toolbar" row style={style.bar}>
    <ScrollView horizontal style={style.fill}>
      {FORMAT_NAMES.map((name) => (
        <FormatButton key={name} name={name} session={session} />
      ))}
    </ScrollView>
    {closable && (
      <View style={style.end}>
        <IconButton
          icon={GLYPHS.hideKeyboard}
          label={WORDS.editor.hideKeyboard}
          onPress={() => session.host.run('blur')}
        />
      </View>
    )}
  </View>
);

FormatBarView.propTypes = {
  closable: PropTypes.bool,
  session: PropTypes.object.isRequired,
};

/** Sits above the keyboard and below the text, never over it. */
export const FormatBar = memo(FormatBarView);
