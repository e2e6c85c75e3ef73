import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Progress, Text } from '../../../components';
import { style } from '../Search.style';

export const Indexing = ({ done, text, total }) => (
  <View style={style.indexing}>
    <Text aria-hidden color="muted" size="caption">
      {text}
    </Text>
    <Progress done={done} label={text} total={total} />
  </View>
);

Indexing.propTypes = {
  done: PropTypes.number.isRequired,
  text: PropTypes.string.isRequired,
  total: PropTypes.number.isRequired,
};
