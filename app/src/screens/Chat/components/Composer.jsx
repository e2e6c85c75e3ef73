import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { LIMITS, PLANS } from 'markdown-vault/core/limits.js';
import PropTypes from 'prop-types';

import { Banner, Field, IconButton } from '../../../components';
import { GLYPHS, messageOf, WORDS } from '../../../modules';
import { style } from '../Chat.style';

const hintOf = (online, quota) => {
  if (!online) return WORDS.chat.offline;

  return quota && (quota.remaining > 0 ? WORDS.chat.remaining(quota) : WORDS.chat.spent(quota));
};

export const Composer = ({ draft: { error, send, sending, setText, text }, online, quota }) => {
  const navigation = useNavigation();

  const isSpent = quota?.remaining === 0;
  const isOpen = online && !isSpent;
  const isTooLong = text.trim().length > LIMITS.queryLength;
  const canSend = isOpen && !isTooLong && !sending && Boolean(text.trim());
  // Being offline or at the quota is said by the hint, for just as long as it is so.
  const failure =
    error && isOpen && error.code !== 'chat_quota_reached' ? WORDS.chat.notSent(messageOf(error)) : undefined;

  return (
    <View style={style.composer}>
      {isSpent && quota.limit < PLANS.pro.chatMessagesPerDay && (
        <Banner accent icon={GLYPHS.pro} onPress={() => navigation.navigate('Upgrade')}>
          {WORDS.chat.moreWithPro}
        </Banner>
      )}
      <Field
        blurOnSubmit={false}
        enterKeyHint="send"
        error={isTooLong ? WORDS.chat.tooLong : failure}
        hideLabel
        hint={hintOf(online, quota)}
        label={WORDS.chat.field}
        onChangeText={setText}
        onSubmitEditing={() => canSend && send()}
        placeholder={WORDS.chat.field}
        trailing={
          <IconButton disabled={!canSend} icon={GLYPHS.send} label={WORDS.chat.send} onPress={send} variant="primary" />
        }
        value={text}
      />
    </View>
  );
};

Composer.propTypes = {
  draft: PropTypes.object.isRequired,
  online: PropTypes.bool.isRequired,
  quota: PropTypes.object,
};
