import PropTypes from 'prop-types';

import { Button, EmptyState, ErrorState, LoadingState } from '../../../components';
import { useApp, useReplica } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

const OFFLINE = { code: 'offline', status: 0 };

/** An empty list only means "no vaults" once the server has said so. */
export const NoVaults = ({ onCreate }) => {
  const { replica } = useApp();
  const { error, online, ready } = useReplica(({ status }) => status);

  if (ready) {
    return (
      <EmptyState caption={WORDS.vaults.emptyCaption} icon={GLYPHS.vault} title={WORDS.vaults.emptyTitle}>
        <Button onPress={onCreate}>{WORDS.vaults.createFirst}</Button>
      </EmptyState>
    );
  }
  if (online && !error) return <LoadingState caption={WORDS.vaults.fetching} />;

  return <ErrorState error={error ?? OFFLINE} onRetry={() => replica.sync()} title={WORDS.vaults.unreachable} />;
};

NoVaults.propTypes = { onCreate: PropTypes.func.isRequired };
