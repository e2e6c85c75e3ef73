import PropTypes from 'prop-types';

import { Gate } from './Gate';
import { Article, EmptyState, ErrorState, LoadingState, Screen, Text } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { useSharedNote } from '../hooks/useSharedNote';

const { refusals } = WORDS.sharedLink;

export const Visit = ({ server, token }) => {
  const { error, note, open, reload, terms } = useSharedNote({ server, token });

  if (note) {
    return (
      <Screen scroll={false}>
        <Article html={note.html} server={note.server} title={note.title}>
          <Text color="muted" size="caption">
            {WORDS.sharedLink.from(note.server)}
          </Text>
        </Article>
      </Screen>
    );
  }

  // A link that has ended or been locked meanwhile says so in place of the form.
  const handleOpen = (password) =>
    open(password).catch((refusal) => (refusals[refusal.code] ? reload() : Promise.reject(refusal)));

  const title = refusals[error?.code];
  const hasEnded = Boolean(title) && error.code !== 'link_locked';

  return (
    <Screen>
      {hasEnded && <EmptyState caption={error.message} icon={GLYPHS.expired} role="alert" title={title} />}
      {error && !hasEnded && <ErrorState error={error} onRetry={reload} title={title} />}
      {terms && <Gate {...terms} onOpen={handleOpen} />}
      {!error && !terms && <LoadingState />}
    </Screen>
  );
};

Visit.propTypes = { server: PropTypes.string, token: PropTypes.string.isRequired };
