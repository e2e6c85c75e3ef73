import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Heading, List, Row, Text } from '../../../components';
import { formatDate, GLYPHS, WORDS } from '../../../modules';
import { style } from '../Profile.style';

export const Author = ({ onOpen, profile: { bio, displayName, documents, handle }, server }) => (
  <List
    data={documents}
    ListEmptyComponent={<Text color="muted">{WORDS.publicProfile.empty}</Text>}
    ListHeaderComponent={
      <View style={style.head}>
        <View aria-hidden style={style.avatar}>
          <Text bold color="onAccent" maxFontSizeMultiplier={1} size="title">
            {[...displayName][0].toUpperCase()}
          </Text>
        </View>
        <View>
          <Text aria-level={1} bold role="heading" serif size="display">
            {displayName}
          </Text>
          <Text color="muted" size="caption">
            {WORDS.publicProfile.address(handle, server)}
          </Text>
        </View>
        {Boolean(bio) && <Text selectable>{bio}</Text>}
        <Heading>{WORDS.publishing.published}</Heading>
      </View>
    }
    renderItem={({ item }) => (
      <Row icon={GLYPHS.note} meta={formatDate(item.updatedAt)} onPress={() => onOpen(item.id)} title={item.title} />
    )}
  />
);

Author.propTypes = {
  onOpen: PropTypes.func.isRequired,
  profile: PropTypes.object.isRequired,
  server: PropTypes.string.isRequired,
};
