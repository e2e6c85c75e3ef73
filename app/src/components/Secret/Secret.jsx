import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './Secret.style';
import { useCopy } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** A secret that the server gives out only once. */
export const Secret = ({ secret, title }) => {
  const copy = useCopy();

  return (
    <Card accent style={style.card}>
      <Text bold color="onAccent" role="alert">
        {title}
      </Text>
      <View row style={style.well}>
        <Text code selectable size="caption" style={style.secret}>
          {secret}
        </Text>
        <IconButton icon={GLYPHS.copy} label={WORDS.copy} onPress={() => copy(secret)} variant="primary" />
      </View>
      <Text color="onAccent" size="caption">
        {WORDS.integrations.shownOnce}
      </Text>
    </Card>
  );
};

Secret.propTypes = { secret: PropTypes.string.isRequired, title: PropTypes.string.isRequired };
