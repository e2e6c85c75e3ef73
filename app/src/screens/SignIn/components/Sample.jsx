import { View } from '@satoshi-ltd/nano-design';

import { Card, Text } from '../../../components';
import { WORDS } from '../../../modules';
import { style } from '../SignIn.style';

const { after, before, link, tag, title } = WORDS.signIn.sample;

/** A picture of a note, drawn from text. */
export const Sample = () => (
  <View aria-hidden style={style.sample}>
    <Card accent style={style.under} />
    <Card style={style.note}>
      <Text allowFontScaling={false} bold serif size="subtitle">
        {title}
      </Text>
      <Text allowFontScaling={false} code color="muted" size="caption">
        {before}
        <Text allowFontScaling={false} code color="onAccent" size="caption" style={style.marked}>
          {link}
        </Text>
        {after}
        <Text allowFontScaling={false} code size="caption">
          {tag}
        </Text>
      </Text>
    </Card>
  </View>
);
