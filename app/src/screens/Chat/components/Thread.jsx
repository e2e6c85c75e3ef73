import PropTypes from 'prop-types';
import { useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Exchange } from './Exchange';
import { Button } from '../../../components';
import { WORDS } from '../../../modules';
import { token } from '../../../theme';
import { style } from '../Chat.style';

/** The questions with their answers, then the one that is `asking`. With none of those it shows `empty`. */
export const Thread = ({ asking, empty, loading, messages = [], onEarlier, onOpen }) => {
  const scroller = useRef();
  const revealed = useRef();

  const exchanges = messages.flatMap(({ content, id, role }, at) =>
    role === 'user' ? { answer: messages[at + 1], id, question: content } : [],
  );
  if (asking) exchanges.push({ id: 'asking', question: asking });

  // An answer can be taller than the screen, so the newest is shown from its question on.
  const handleLayout = (id, { y }) => {
    if (id !== exchanges.at(-1).id || id === revealed.current) return;
    scroller.current.scrollTo({ animated: Boolean(revealed.current), y: y - token('$spaceS') });
    revealed.current = id;
  };

  return (
    <ScrollView
      aria-label={WORDS.chat.thread}
      contentContainerStyle={style.thread}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ref={scroller}
      role="log"
      tabIndex={0}
    >
      {onEarlier && (
        <Button busy={loading} onPress={onEarlier} small variant="quiet">
          {WORDS.chat.earlier}
        </Button>
      )}
      {exchanges.map(({ id, ...exchange }) => (
        <Exchange
          {...exchange}
          key={id}
          onLayout={({ nativeEvent }) => handleLayout(id, nativeEvent.layout)}
          onOpen={onOpen}
        />
      ))}
      {exchanges.length === 0 && empty}
    </ScrollView>
  );
};

Thread.propTypes = {
  asking: PropTypes.string,
  empty: PropTypes.node,
  loading: PropTypes.bool.isRequired,
  messages: PropTypes.array,
  onEarlier: PropTypes.func,
  onOpen: PropTypes.func.isRequired,
};
