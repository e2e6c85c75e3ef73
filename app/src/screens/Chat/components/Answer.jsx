import { Pressable, View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Icon, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Chat.style';

const QUOTATION = /^(“[^]*?” \[\d+\])$/m;

/** Splitting leaves the notes' own words at the odd places, between the server's remarks about them. */
const renderQuoted = (content) =>
  content.split(QUOTATION).map(
    (part, at) =>
      Boolean(part.trim()) && (
        <Text key={at} selectable {...(at % 2 ? { serif: true } : { color: 'muted', size: 'caption' })}>
          {part.trim()}
        </Text>
      ),
  );

export const Answer = ({ message: { content, kind, sources }, onOpen }) => (
  <View style={style.answer}>
    {kind === 'quoted' ? renderQuoted(content) : <Text selectable>{content}</Text>}
    {kind === 'written' && (
      <Text color="muted" size="caption">
        {WORDS.chat.written}
      </Text>
    )}
    {sources.map((source, at) => (
      <Pressable
        aria-label={WORDS.chat.source(at + 1, source.title)}
        key={at}
        onPress={() => onOpen(source)}
        role="button"
        style={style.source}
      >
        <View style={style.number}>
          <Text bold center color="onAccent" size="caption">
            {at + 1}
          </Text>
        </View>
        <Text bold lines={2} size="caption" style={style.fill}>
          {source.title}
        </Text>
        <Icon name={GLYPHS.forward} />
      </Pressable>
    ))}
  </View>
);

Answer.propTypes = { message: PropTypes.object.isRequired, onOpen: PropTypes.func.isRequired };
