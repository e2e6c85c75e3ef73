import { View } from '@satoshi-ltd/nano-design';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Address } from './Address';
import { LinkForm } from './LinkForm';
import { Button, Row, Text } from '../../../components';
import { useApp, useDialogs, useToast } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';

export const Links = ({ isShown, links, noteId: id, onChange, requireSent }) => {
  const { client } = useApp();
  const { confirm } = useDialogs();
  const { toastError } = useToast();
  const active = links.filter(({ state }) => state === 'active');
  const ended = links.filter(({ state }) => state !== 'active');
  const [adding, setAdding] = useState(links.length === 0);

  const handleCreate = async (terms) => {
    await requireSent();
    await client.createShareLink({ ...terms, id });
    setAdding(false);
    onChange();
  };

  const handleRevoke = async (link) => {
    const { revoke: action, revokeMessage: message, revokeTitle: title } = WORDS.links;
    if (await confirm({ action, danger: true, message, title }))
      await client.revokeShareLink({ id, linkId: link.id }).then(onChange, toastError);
  };

  return (
    <>
      <Text color="muted" size="caption">
        {WORDS.links.intro}
      </Text>
      {adding ? (
        <LinkForm
          isShown={isShown}
          onCancel={links.length > 0 ? () => setAdding(false) : undefined}
          onCreate={handleCreate}
        />
      ) : (
        <Button icon={GLYPHS.add} onPress={() => setAdding(true)} small variant="outlined">
          {WORDS.links.new}
        </Button>
      )}
      {active.map((link) => (
        <Address
          caption={WORDS.links.terms(link)}
          end={WORDS.links.revoke}
          icon={link.hasPassword ? GLYPHS.locked : GLYPHS.link}
          key={link.id}
          meta={WORDS.links.views(link)}
          onEnd={() => handleRevoke(link)}
          title={WORDS.links.states.active}
          url={link.url}
        />
      ))}
      <View>
        {ended.map((link) => (
          <Row
            caption={WORDS.links.terms(link)}
            icon={GLYPHS.expired}
            key={link.id}
            meta={WORDS.links.views(link)}
            title={WORDS.links.states[link.state]}
          />
        ))}
      </View>
    </>
  );
};

Links.propTypes = {
  isShown: PropTypes.bool.isRequired,
  links: PropTypes.array.isRequired,
  noteId: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  requireSent: PropTypes.func.isRequired,
};
