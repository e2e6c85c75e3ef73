import { View } from '@satoshi-ltd/nano-design';
import { accountFaults } from 'markdown-vault/core/account.js';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button, Chip, FormFault, FormField, Heading, IconButton, Row, Text } from '../../../components';
import { useApp, useDialogs, useDiscardGuard, useForm, useToast } from '../../../contexts';
import { GLYPHS, WORDS } from '../../../modules';
import { style } from '../Share.style';

const ROLE_ICONS = { edit: GLYPHS.edit, view: GLYPHS.show };

export const People = ({ isShown, noteId: id, onChange, people, requireSent }) => {
  const { client, user } = useApp();
  const { confirm, menu } = useDialogs();
  const { toast, toastError } = useToast();
  const [newRole, setNewRole] = useState('edit');

  const grant = async (email, role) => {
    const { displayName } = await client.inviteCollaborator({ email, id, role });
    toast(WORDS.people.invited(displayName, role));
    onChange();
  };

  const remove = async ({ displayName, userId }) => {
    const { remove: action, removeMessage: message, removeTitle } = WORDS.people;
    if (await confirm({ action, danger: true, message, title: removeTitle(displayName) }))
      await client.removeCollaborator({ id, userId }).finally(onChange);
  };

  const form = useForm({
    initial: { email: '' },
    onSubmit: async ({ email }) => {
      await requireSent();
      await grant(email.trim(), newRole);
      form.reset();
    },
    rules: { email: accountFaults.email },
  });
  useDiscardGuard(form.formState.isDirty && isShown);

  const handleMenu = (person) => {
    const roles = Object.entries(ROLE_ICONS).map(([role, icon]) => ({
      icon: role === person.role ? GLYPHS.check : icon,
      label: WORDS.people.roles[role],
      onPress: () => role !== person.role && grant(person.email, role),
    }));
    const removal = {
      danger: true,
      icon: GLYPHS.removePerson,
      label: WORDS.people.remove,
      onPress: () => remove(person),
    };

    menu({ message: person.email, options: [...roles, removal], title: person.displayName }).catch(toastError);
  };

  return (
    <>
      <Text color="muted" size="caption">
        {WORDS.people.intro}
      </Text>
      <FormField form={form} inputMode="email" label={WORDS.people.email} name="email" />
      <FormFault form={form} name="root" />
      <View row style={style.line}>
        <View aria-label={WORDS.people.role} role="group" row style={style.line}>
          {Object.keys(ROLE_ICONS).map((role) => (
            <Chip key={role} onPress={() => setNewRole(role)} selected={role === newRole}>
              {WORDS.people.roles[role]}
            </Chip>
          ))}
        </View>
        <Button busy={form.busy} onPress={form.submit} small style={style.grow}>
          {WORDS.people.invite}
        </Button>
      </View>

      <View>
        <Heading level={3}>{WORDS.people.heading}</Heading>
        <Row accent caption={user.email} icon={GLYPHS.account} meta={WORDS.people.owner} title={WORDS.people.you} />
        {people.map((person) => (
          <Row
            caption={person.email}
            icon={ROLE_ICONS[person.role]}
            key={person.userId}
            meta={WORDS.people.roles[person.role]}
            title={person.displayName}
            trailing={
              <IconButton
                icon={GLYPHS.more}
                label={WORDS.moreAbout(person.displayName)}
                onPress={() => handleMenu(person)}
                style={style.edge}
              />
            }
          />
        ))}
      </View>
    </>
  );
};

People.propTypes = {
  isShown: PropTypes.bool.isRequired,
  noteId: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  people: PropTypes.array.isRequired,
  requireSent: PropTypes.func.isRequired,
};
