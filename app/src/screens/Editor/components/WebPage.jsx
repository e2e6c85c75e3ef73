import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useImperativeHandle, useRef } from 'react';
import { findNodeHandle, Platform, TextInput, UIManager, useWindowDimensions } from 'react-native';

import { style } from './WebPage.style';
import { WORDS } from '../../../modules';
import { WEB_VIEW } from '../Editor.constants';
import { lookOf } from '../modules/look';
import Surface from '../surface/Surface';

const IS_ANDROID = Platform.OS === 'android';

/** One web view, for as long as it lives. `surface.deliver` reaches it once it has loaded. */
export const WebPage = ({ onGone, preview, readOnly, search, session, surface }) => {
  const { fontScale } = useWindowDimensions();
  const frame = useRef();
  const input = useRef();
  // Expo ties a ref to the first web view that gets it and never lets go, so each needs a ref of its own.
  const page = useRef();

  useImperativeHandle(surface, () => ({ deliver: (message) => page.current?.deliver?.(message) }), []);

  const handleMessage = (message) => {
    // On Android a page cannot take the focus or raise the keyboard. A native field raises it and hands it over.
    if (IS_ANDROID && message.wantsKeyboard) {
      input.current.focus();
      UIManager.dispatchViewManagerCommand(findNodeHandle(frame.current), 'focus', []);
    }
    session.host.receive(message);
  };

  return (
    <View flex>
      {IS_ANDROID && <TextInput aria-hidden caretHidden ref={input} style={style.unseen} />}
      <View collapsable={false} flex ref={frame}>
        <Surface
          dom={{ ...WEB_VIEW, onRenderProcessGone: onGone }}
          labels={WORDS.editor.surface}
          // Android's web view applies the reader's text size by itself.
          look={lookOf(IS_ANDROID ? 1 : fontScale)}
          onAsk={session.ask}
          onMessage={handleMessage}
          preview={preview}
          readOnly={readOnly}
          ref={page}
          search={search}
        />
      </View>
    </View>
  );
};

WebPage.propTypes = {
  onGone: PropTypes.func.isRequired,
  preview: PropTypes.bool,
  readOnly: PropTypes.bool,
  search: PropTypes.string,
  session: PropTypes.object.isRequired,
  surface: PropTypes.object.isRequired,
};
