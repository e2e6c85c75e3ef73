import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { style } from './Comparison.style';
import { partsOf } from './partsOf';
import { WORDS } from '../../modules';
import { Text } from '../Text';

export const SIGNS = { added: '+', removed: '−', same: ' ' };

const LineView = ({ row }) =>
  row.kind === 'hunk' ? (
    <Text bold color="muted" size="tiny" style={style.hunk}>
      {WORDS.comparison.line(row.line)}
    </Text>
  ) : (
    <View accessible style={[style.line, style[row.kind]]}>
      <Text code size="caption" style={style.sign}>
        {SIGNS[row.kind]}
      </Text>
      <Text color={row.kind === 'same' ? 'muted' : 'content'} selectable size="caption" style={style.text}>
        {partsOf(row).map(({ changed, text }, index) =>
          changed ? (
            <Text bold key={index} size="caption" style={style.changed}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );

LineView.propTypes = { row: PropTypes.object.isRequired };

export const Line = memo(LineView);
