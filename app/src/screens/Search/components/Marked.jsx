import PropTypes from 'prop-types';
import { Text as Span } from 'react-native';

import { Text } from '../../../components';
import { style } from '../Search.style';

/** Text with the `[start, end]` ranges of `highlights` in lemon. Other props go to Text. */
export const Marked = ({ highlights, text, ...others }) => (
  <Text {...others}>
    {highlights.flatMap(([start, end], at) => [
      text.slice(highlights[at - 1]?.[1], start),
      <Span key={start} style={style.mark} testID="match">
        {text.slice(start, end)}
      </Span>,
    ])}
    {text.slice(highlights.at(-1)?.[1])}
  </Text>
);

Marked.propTypes = { highlights: PropTypes.array.isRequired, text: PropTypes.string.isRequired };
