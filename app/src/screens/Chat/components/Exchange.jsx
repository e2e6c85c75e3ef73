import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';

import { Answer } from './Answer';
import { Text } from '../../../components';
import { WORDS } from '../../../modules';
import { token } from '../../../theme';
import { style } from '../Chat.style';

export const Exchange = ({ answer, onLayout, onOpen, question }) => (
  <View onLayout={onLayout} style={style.exchange}>
    <View style={style.question}>
      <Text color="base" selectable>
        {question}
      </Text>
    </View>
    {answer ? (
      <Answer message={answer} onOpen={onOpen} />
    ) : (
      <View row style={style.waiting}>
        <ActivityIndicator aria-hidden color={token('$colorContentLight')} />
        <Text color="muted">{WORDS.chat.answering}</Text>
      </View>
    )}
  </View>
);

Exchange.propTypes = {
  answer: PropTypes.object,
  onLayout: PropTypes.func.isRequired,
  onOpen: PropTypes.func.isRequired,
  question: PropTypes.string.isRequired,
};
