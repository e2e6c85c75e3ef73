import { View } from '@satoshi-ltd/nano-design';

import { style } from './Wordmark.style';
import { WORDS } from '../../modules';
import { Text } from '../Text';

const [FIRST, SECOND] = WORDS.appName.toLowerCase().split(' ');

/** The name, with its second word under a highlighter. */
export const Wordmark = () => (
  <View accessible aria-label={WORDS.appName} role="img" row style={style.wordmark}>
    <Text allowFontScaling={false} bold size="subtitle">
      {FIRST}
    </Text>
    <View style={style.highlight}>
      <Text allowFontScaling={false} bold color="onAccent" size="subtitle">
        {SECOND}
      </Text>
    </View>
  </View>
);
