import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { Address } from './Address';
import { Button, Row, Text } from '../../../components';
import { useApp, useTask, useToast } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

export const Publishing = ({ noteId: id, onChange, publishing: { published, url }, requireSent }) => {
  const navigation = useNavigation();
  const { client, user } = useApp();
  const { toastError } = useToast();

  const setPublished = async (wanted) => {
    if (wanted) await requireSent();
    await client.setPublished({ id, published: wanted });
  };
  const set = useTask((wanted) => setPublished(wanted).then(onChange, toastError));

  return (
    <>
      <Text color="muted" size="caption">
        {WORDS.publishing.intro}
      </Text>
      {published ? (
        <Address
          end={WORDS.publishing.unpublish}
          icon={GLYPHS.published}
          onEnd={() => set.run(false)}
          title={WORDS.publishing.published}
          url={url}
        />
      ) : (
        <Button busy={set.busy} icon={GLYPHS.published} onPress={() => set.run(true)}>
          {WORDS.publishing.publish}
        </Button>
      )}
      <Row
        caption={`@${user.handle}`}
        icon={GLYPHS.account}
        onPress={() => navigation.replace('Profile', { handle: user.handle })}
        tile
        title={WORDS.publishing.profile}
      />
    </>
  );
};

Publishing.propTypes = {
  noteId: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  publishing: PropTypes.shape({ published: PropTypes.bool, url: PropTypes.string }).isRequired,
  requireSent: PropTypes.func.isRequired,
};
