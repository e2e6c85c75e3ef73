import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Button, Card, Icon, Text } from '../../../components';
import { useCopy } from '../../../contexts';
import { WORDS } from '../../../modules';
import { style } from '../Share.style';

/** An address at which others can read the note now, with buttons to copy it and to `end` that. */
export const Address = ({ caption, end, icon, meta, onEnd, title, url }) => {
  const copy = useCopy();

  return (
    <Card>
      <View row style={style.line}>
        <Icon name={icon} />
        <Text bold style={style.grow}>
          {title}
        </Text>
        <Text size="caption">{meta}</Text>
      </View>
      <Text code selectable size="tiny">
        {url}
      </Text>
      {Boolean(caption) && (
        <Text color="muted" size="caption">
          {caption}
        </Text>
      )}
      <View row style={style.line}>
        <Button onPress={() => copy(url, WORDS.links.copied)} small style={style.grow} variant="accent">
          {WORDS.links.copy}
        </Button>
        <Button onPress={onEnd} small style={style.grow} variant="outlined">
          {end}
        </Button>
      </View>
    </Card>
  );
};

Address.propTypes = {
  caption: PropTypes.string,
  end: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  meta: PropTypes.string,
  onEnd: PropTypes.func.isRequired,
  title: PropTypes.string.isRequired,
  url: PropTypes.string.isRequired,
};
