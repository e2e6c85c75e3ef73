import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { style } from './Comparison.style';
import { Line, SIGNS } from './Line';
import { rowsOf } from './rowsOf';
import { List } from '../List';
import { Text } from '../Text';

/** How `after` differs from `before`, line by line, with the changed words marked. `labels` name the two sides. */
export const Comparison = ({ after, before, header, labels, whenSame }) => {
  const rows = useMemo(() => rowsOf(before, after), [after, before]);

  const legend = rows.length > 0 && (
    <View row style={style.legend}>
      {['removed', 'added'].map((kind) => (
        <View key={kind} style={[style.key, style[kind]]}>
          <Text size="caption">{`${SIGNS[kind]} ${labels[kind]}`}</Text>
        </View>
      ))}
    </View>
  );

  return (
    <List
      ListEmptyComponent={whenSame}
      ListHeaderComponent={
        <>
          {header}
          {legend}
        </>
      }
      data={rows}
      initialNumToRender={32}
      renderItem={({ item }) => <Line row={item} />}
      tabIndex={0}
    />
  );
};

Comparison.propTypes = {
  after: PropTypes.string.isRequired,
  before: PropTypes.string.isRequired,
  header: PropTypes.node,
  labels: PropTypes.shape({ added: PropTypes.string, removed: PropTypes.string }).isRequired,
  whenSame: PropTypes.element,
};
