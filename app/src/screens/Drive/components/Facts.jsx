import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';

import { Card, Text } from '../../../components';
import { useVaultSummary } from '../../../contexts';
import { WORDS } from '../../../modules';

export const Facts = ({ connector: { address, hostKey, lastSyncAt, remoteFolderId, vaultId } }) => {
  const facts = {
    [WORDS.drives.vault]: useVaultSummary(vaultId)?.name,
    [WORDS.drives.folder]: remoteFolderId || WORDS.drives.top,
    [WORDS.drives.address]: address,
    [WORDS.drives.hostKey]: hostKey,
    [WORDS.drives.lastSync]: WORDS.drives.lastSyncAt(lastSyncAt),
  };

  return (
    <Card>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name}>
            <Text color="muted" size="caption">
              {name}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </Card>
  );
};

Facts.propTypes = { connector: PropTypes.object.isRequired };
