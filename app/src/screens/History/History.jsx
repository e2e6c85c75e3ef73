import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Version, Versions } from './components';
import { style } from './History.style';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../components';
import { useApp, useLoad, useWide } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

/** A phone shows the list, and a version as a screen of its own. A wide window shows them side by side. */
export const History = ({ navigation, route: { params } }) => {
  const { client, replica } = useApp();
  const wide = useWide();
  const { noteId, versionId } = params;

  const load = useCallback(async () => {
    // What was just typed belongs in the list, and a note made a moment ago has to reach the server first.
    if (replica.queue.some(({ docId }) => docId === noteId)) await replica.sync();
    return client.listVersions({ bodies: false, id: noteId });
  }, [client, noteId, replica]);
  const { data: versions, error, reload } = useLoad(load);

  const chosen = versions?.find(({ id }) => id === versionId);

  const handleChoose = ({ id }) =>
    wide ? navigation.setParams({ versionId: id }) : navigation.push('History', { ...params, versionId: id });

  const handleRestored = () => {
    const { routes } = navigation.getState();
    navigation.pop(routes.length - 1 - routes.findLastIndex(({ name }) => name !== 'History'));
  };

  const renderVersions = () => (
    <View style={style.panes}>
      {(wide || !chosen) && (
        <View style={wide ? style.list : style.fill}>
          <Versions chosenId={versionId} onChoose={handleChoose} versions={versions} />
        </View>
      )}
      {chosen && <Version key={chosen.id} onRestored={handleRestored} vaultId={params.vaultId} version={chosen} />}
      {wide && !chosen && (
        <EmptyState caption={WORDS.history.pickCaption} icon={GLYPHS.history} title={WORDS.history.pick} />
      )}
    </View>
  );

  return (
    <Screen scroll={false} title={WORDS.history.title} wide>
      {error && <ErrorState error={error} onRetry={reload} />}
      {!error && !versions && <LoadingState />}
      {versions?.length === 0 && (
        <EmptyState caption={WORDS.history.emptyCaption} icon={GLYPHS.history} title={WORDS.history.empty} />
      )}
      {versions?.length > 0 && renderVersions()}
    </Screen>
  );
};

History.propTypes = {
  navigation: PropTypes.object.isRequired,
  route: PropTypes.object.isRequired,
};
