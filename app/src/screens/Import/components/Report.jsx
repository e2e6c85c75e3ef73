import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Banner, Heading, List, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Import.style';

export const Outcome = ({ report }) => (
  <Banner accent={report.imported + report.files > 0} icon={GLYPHS.import}>
    {WORDS.importing.summary(report)}
  </Banner>
);

Outcome.propTypes = { report: PropTypes.object.isRequired };

const renderSkipped = ({ item: { path, reason } }) => (
  <View style={style.skipped}>
    <Text bold size="caption">
      {path}
    </Text>
    <Text color="muted" size="caption">
      {reason}
    </Text>
  </View>
);

/** The outcome, then each file that was left out and why. There can be thousands. */
export const Report = ({ report }) => (
  <List
    data={report.skipped}
    keyExtractor={(_, index) => String(index)}
    ListHeaderComponent={
      <>
        <Outcome report={report} />
        <Heading>{WORDS.importing.skipped}</Heading>
      </>
    }
    renderItem={renderSkipped}
    tabIndex={0}
  />
);

Report.propTypes = { report: PropTypes.object.isRequired };
