import PropTypes from 'prop-types';
import { useCallback } from 'react';

import { Author } from './components/Author';
import { PublishedNote } from './components/PublishedNote';
import { ErrorState, IconButton, LoadingState, Screen } from '../../components';
import { useCopy, useLoad, useVisit } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';

/** Anyone's public profile, on any server; with `docId`, one of its published notes. */
export const Profile = ({ navigation, route }) => {
  const { docId, handle, server } = route.params;
  const copy = useCopy();
  const visit = useVisit(server);

  const load = useCallback(
    () => (docId ? visit().getPublishedDocument({ handle, id: docId }) : visit().getProfile({ handle })),
    [docId, handle, visit],
  );
  const { data, error, reload } = useLoad(load);

  const handleOpen = (id) => navigation.push('Profile', { docId: id, handle, server });

  return (
    <Screen
      actions={
        data && (
          <IconButton icon={GLYPHS.link} label={WORDS.links.copy} onPress={() => copy(data.url, WORDS.links.copied)} />
        )
      }
      scroll={false}
    >
      {error && (
        <ErrorState
          error={error}
          onRetry={reload}
          title={error.status === 404 ? WORDS.publicProfile.missing : undefined}
        />
      )}
      {!error && !data && <LoadingState />}
      {data && docId && <PublishedNote note={data} onAuthor={() => handleOpen()} server={visit().url} />}
      {data && !docId && <Author onOpen={handleOpen} profile={data} server={visit().url} />}
    </Screen>
  );
};

Profile.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };
