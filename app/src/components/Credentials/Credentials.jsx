import PropTypes from 'prop-types';
import { useState } from 'react';

import { style } from './Credentials.style';
import { useDialogs, useToast, useWatchedLoad } from '../../contexts';
import { GLYPHS, WORDS } from '../../modules';
import { Awaited } from '../Awaited';
import { Button } from '../Button';
import { Heading } from '../Heading';
import { Row } from '../Row';
import { Secret } from '../Secret';
import { Text } from '../Text';

/** App passwords or API tokens, by the client's three methods for that kind. A new secret appears by the button. */
export const Credentials = ({ create, list, revoke, words }) => {
  const { confirm, prompt } = useDialogs();
  const { toast, toastError } = useToast();
  const held = useWatchedLoad(list);
  const [made, setMade] = useState();

  const handleCreate = () =>
    prompt({
      action: WORDS.create,
      input: { placeholder: words.example },
      label: WORDS.credentials.name,
      // Shown from here, because the sheet may be closed while the server is still making it.
      onSubmit: (label) => create({ label }).then(setMade).then(held.reload),
      title: words.create,
    });

  const handleRevoke = async ({ id, label }) => {
    if (!(await confirm({ ...WORDS.credentials.revokeQuestion(label), danger: true }))) return;
    await revoke({ id });
    if (made?.id === id) setMade(undefined);
    held.reload();
    toast(WORDS.credentials.revoked(label));
  };

  const renderCredential = (credential) => (
    <Row
      caption={WORDS.credentials.use(credential)}
      icon={GLYPHS.key}
      key={credential.id}
      ruled
      tile
      title={credential.label}
      trailing={
        <Button
          aria-label={WORDS.credentials.revokeNamed(credential.label)}
          onPress={() => handleRevoke(credential).catch(toastError)}
          small
          style={style.revoke}
          variant="quiet"
        >
          {WORDS.credentials.revoke}
        </Button>
      }
    />
  );

  return (
    <>
      <Heading>{words.heading}</Heading>
      {made && <Secret secret={made.secret} title={words.made(made.label)} />}
      <Button icon={GLYPHS.add} onPress={handleCreate} style={style.create}>
        {words.create}
      </Button>
      <Awaited load={held}>
        {(credentials) =>
          credentials.length > 0 ? credentials.map(renderCredential) : <Text color="muted">{words.empty}</Text>
        }
      </Awaited>
    </>
  );
};

Credentials.propTypes = {
  create: PropTypes.func.isRequired,
  list: PropTypes.func.isRequired,
  revoke: PropTypes.func.isRequired,
  words: PropTypes.object.isRequired,
};
