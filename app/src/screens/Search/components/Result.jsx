import { Pressable, View } from '@satoshi-ltd/nano-design';
import { highlightsIn, parseQuery } from 'markdown-vault/core/search/index.js';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { Marked } from './Marked';
import { Icon, Text } from '../../../components';
import { GLYPHS } from '../../../modules';
import { style } from '../Search.style';

const ResultRow = ({ mode, onOpen, query, result }) => {
  const { docId, highlights, passage, path, snippet, title } = result;
  const parsed = parseQuery(query, { typing: mode === 'keyword' });
  // A note that was found by its title, tag or path has no passage to point at.
  const hasPassage = highlights.length > 0 || (mode === 'semantic' && parsed.clauses.length > 0);

  return (
    <Pressable
      onPress={() => onOpen({ docId, passage: hasPassage ? passage : undefined }, query)}
      role="button"
      style={style.result}
      testID="result"
    >
      <Marked bold highlights={highlightsIn(title, parsed)} lines={2} testID="title" text={title} />
      {Boolean(snippet) && <Marked highlights={highlights} size="caption" testID="snippet" text={snippet} />}
      <View row style={style.place}>
        <Icon color="muted" name={GLYPHS.folder} size="caption" />
        <Text color="muted" lines={1} size="caption" style={style.fill}>
          {path}
        </Text>
      </View>
    </Pressable>
  );
};

ResultRow.propTypes = {
  mode: PropTypes.string.isRequired,
  onOpen: PropTypes.func.isRequired,
  query: PropTypes.string.isRequired,
  result: PropTypes.object.isRequired,
};

export const Result = memo(ResultRow);
