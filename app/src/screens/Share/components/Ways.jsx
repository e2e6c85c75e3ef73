import { useNavigation } from '@react-navigation/native';
import { View } from '@satoshi-ltd/nano-design';
import { isOffline } from 'markdown-vault/sdk';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Links } from './Links';
import { People } from './People';
import { Publishing } from './Publishing';
import { Button, EmptyState, ErrorState, LoadingState, Segments } from '../../../components';
import { GLYPHS, WORDS } from '../../../modules';
import { useSharing } from '../hooks/useSharing';
import { style } from '../Share.style';

const SECTIONS = { people: People, links: Links, publish: Publishing };
const OPTIONS = Object.keys(SECTIONS).map((value) => ({ label: WORDS.share.sections[value], value }));

/** The owner's three ways to share. All stay mounted, so that a half-filled form outlasts a look at another. */
export const Ways = ({ first = 'people', noteId }) => {
  const navigation = useNavigation();
  const { data, error, isUnsynced, reload, requireSent } = useSharing(noteId);
  const [section, setSection] = useState(first);

  if (error && isUnsynced) {
    return (
      <EmptyState caption={WORDS.share.unsyncedCaption} icon={GLYPHS.queued} title={WORDS.share.unsynced}>
        <Button onPress={() => navigation.replace('Queue')}>{WORDS.share.seeChanges}</Button>
      </EmptyState>
    );
  }
  if (error)
    return <ErrorState error={error} onRetry={reload} title={isOffline(error) ? WORDS.share.offline : undefined} />;
  if (!data) return <LoadingState />;

  return (
    <>
      <Segments label={WORDS.share.section} onChange={setSection} options={OPTIONS} value={section} />
      {Object.entries(SECTIONS).map(([name, Section]) => (
        <View gap key={name} style={name !== section && style.hidden}>
          <Section {...data} isShown={name === section} noteId={noteId} onChange={reload} requireSent={requireSent} />
        </View>
      ))}
    </>
  );
};

Ways.propTypes = { first: PropTypes.oneOf(Object.keys(SECTIONS)), noteId: PropTypes.string.isRequired };
