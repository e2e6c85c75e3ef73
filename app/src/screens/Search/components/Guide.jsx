import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Chip, Heading, IconButton, Row, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Search.style';

const SYNTAX = [
  { ...WORDS.search.phrase, icon: GLYPHS.phrase, start: '"' },
  { ...WORDS.search.tag, icon: GLYPHS.tag, start: 'tag:' },
  { ...WORDS.search.path, icon: GLYPHS.folder, start: 'path:' },
];

/** What stands in for results before anything is typed: earlier searches, and how to write one. */
export const Guide = ({ mode, onClearRecent, onContinue, onSearch, recent, unindexed }) => (
  <>
    {recent.length > 0 && (
      <>
        <Heading
          action={
            <IconButton
              icon={GLYPHS.close}
              label={WORDS.search.clearRecent}
              onPress={onClearRecent}
              style={style.headingAction}
              variant="muted"
            />
          }
        >
          {WORDS.search.recent}
        </Heading>
        <View row style={style.recent}>
          {recent.map((query) => (
            <Chip icon={GLYPHS.recent} key={query} onPress={() => onSearch(query)}>
              {query}
            </Chip>
          ))}
        </View>
      </>
    )}

    <Heading>{WORDS.search.guide[mode]}</Heading>
    <Text color="muted">{WORDS.search.guideCaption[mode]}</Text>

    <Heading level={3}>{WORDS.search.syntax}</Heading>
    {SYNTAX.map(({ caption, example, icon, start }) => (
      <Row caption={caption} icon={icon} key={start} onPress={() => onContinue(start)} title={example} />
    ))}

    {unindexed.length > 0 && <Heading level={3}>{WORDS.search.unindexed}</Heading>}
    {unindexed.map(({ docId, path, reason }) => (
      <Row caption={reason} icon={GLYPHS.alert} key={docId} tile title={path} />
    ))}
  </>
);

Guide.propTypes = {
  mode: PropTypes.string.isRequired,
  onClearRecent: PropTypes.func.isRequired,
  onContinue: PropTypes.func.isRequired,
  onSearch: PropTypes.func.isRequired,
  recent: PropTypes.array.isRequired,
  unindexed: PropTypes.array.isRequired,
};
