import PropTypes from 'prop-types';
import { Text } from 'react-native';

import { style } from './Article.style';

/** Runs of styled text, inside a Text that gives them their size. */
export const Spans = ({ onFollow, spans }) =>
  spans.map(({ href, marks, text }, index) => (
    <Text
      {...(href && {
        onKeyDown: ({ key }) => key === 'Enter' && onFollow(href),
        onPress: () => onFollow(href),
        role: 'link',
      })}
      key={index}
      style={[...Object.keys(marks).map((mark) => marks[mark] && style[mark]), href && style.link]}
    >
      {index === spans.length - 1 ? text.trimEnd() : text}
    </Text>
  ));

Spans.propTypes = { onFollow: PropTypes.func.isRequired, spans: PropTypes.array.isRequired };
