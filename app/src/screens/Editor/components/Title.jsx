import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Title.style';
import { Text } from '../../../components';
import { useReplica } from '../../../contexts';
import { WORDS } from '../../../modules';
import { useSessionState } from '../hooks/useSessionState';

const TITLE_FONT_SCALE = 1.2;

const statusOf = ({ error, live, saving }, { isQueued, readOnly }) => {
  if (error || live?.error) return 'failed';
  if (readOnly) return 'viewOnly';
  if (saving || (live?.status === 'live' && live.unsent)) return 'saving';
  if (isQueued || live?.unsent) return 'queued';
  return live?.status === 'live' ? 'live' : 'synced';
};

/** The note's name, over how far its text has got: this device, or the server too. */
export const Title = ({ entry, onPress, readOnly = false, session }) => {
  const isQueued = useReplica(({ queue }) => queue.some(({ docId }) => docId === entry.id));
  const status = useSessionState(session, (state) => statusOf(state, { isQueued, readOnly }));
  const Body = onPress ? Pressable : View;

  return (
    <Body {...(onPress && { accessibilityHint: WORDS.rename, onPress, role: 'button' })} style={style.title}>
      <Text aria-level={1} bold center lines={1} maxFontSizeMultiplier={TITLE_FONT_SCALE} role="heading">
        {entry.title}
      </Text>
      <Text
        center
        color={status === 'failed' ? 'error' : 'muted'}
        lines={1}
        maxFontSizeMultiplier={TITLE_FONT_SCALE}
        size="tiny"
      >
        {WORDS.editor.status[status]}
      </Text>
    </Body>
  );
};

Title.propTypes = {
  entry: PropTypes.object.isRequired,
  onPress: PropTypes.func,
  readOnly: PropTypes.bool,
  session: PropTypes.object.isRequired,
};
