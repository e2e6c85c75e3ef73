import PropTypes from 'prop-types';

import { useCopy } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

/** A settings row that shows `value` in full, with a button that copies it. `name` is what that button calls it. */
export const CopyRow = ({ title, name = title.toLowerCase(), value, ...others }) => {
  const copy = useCopy();

  return (
    <Row
      tile
      title={title}
      trailing={
        <IconButton
          icon={GLYPHS.copy}
          label={WORDS.integrations.copyNamed(name)}
          onPress={() => copy(value)}
          variant="quiet"
        />
      }
      {...others}
    >
      <Text color="muted" selectable size="caption">
        {value}
      </Text>
    </Row>
  );
};

CopyRow.propTypes = { name: PropTypes.string, title: PropTypes.string.isRequired, value: PropTypes.string.isRequired };
