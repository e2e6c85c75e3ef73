import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { style } from './People.style';
import { Text } from '../../../components';
import { WORDS } from '../../../modules';

const MOST_AVATARS = 3;

const initialOf = (name) => [...name.trim()][0]?.toUpperCase();

/** The avatars of the others who have this note open. */
export const People = ({ onPress, people }) => {
  if (people.length === 0) return null;

  const shown = people.length > MOST_AVATARS ? people.slice(0, MOST_AVATARS - 1) : people;
  const Body = onPress ? Pressable : View;

  return (
    <Body
      {...(onPress ? { onPress, role: 'button' } : { accessible: true, role: 'img' })}
      aria-label={WORDS.editor.people(people.map(({ name }) => name))}
      style={style.people}
    >
      {shown.map(({ color, id, name }) => (
        <View key={id} style={[style.avatar, { backgroundColor: color }]}>
          <Text bold maxFontSizeMultiplier={1} size="caption" style={style.initial}>
            {initialOf(name)}
          </Text>
        </View>
      ))}
      {shown.length < people.length && (
        <View style={style.avatar}>
          <Text bold maxFontSizeMultiplier={1} size="tiny">
            +{people.length - shown.length}
          </Text>
        </View>
      )}
    </Body>
  );
};

People.propTypes = {
  onPress: PropTypes.func,
  people: PropTypes.array.isRequired,
};
