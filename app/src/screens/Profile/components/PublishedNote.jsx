import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Article, Chip, Text } from '../../../components';
import { formatDate, GLYPHS, WORDS } from '../../../modules';
import { style } from '../Profile.style';

export const PublishedNote = ({ note: { author, html, title, updatedAt }, onAuthor, server }) => (
  <Article html={html} server={server} title={title}>
    <View row style={style.byline}>
      <Chip aria-label={WORDS.publicProfile.by(author.displayName)} icon={GLYPHS.account} onPress={onAuthor}>
        {author.displayName}
      </Chip>
      <Text color="muted" size="caption">
        {formatDate(updatedAt)} · {WORDS.sharedLink.from(server)}
      </Text>
    </View>
  </Article>
);

PublishedNote.propTypes = {
  note: PropTypes.object.isRequired,
  onAuthor: PropTypes.func.isRequired,
  server: PropTypes.string.isRequired,
};
