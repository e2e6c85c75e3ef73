import { View } from '@satoshi-ltd/nano-design';
import { driveFaults } from 'markdown-vault/core/integrations.js';
import PropTypes from 'prop-types';
import { Fragment, useState } from 'react';

import { FormButton, FormField, Segments, Text } from '../../../components';
import { useDiscardGuard, useForm } from '../../../contexts';
import { WORDS } from '../../../modules';
import { fieldsOf, SECRETS } from '../modules/credentials';

const optionsOf = (labels, values) => values.map((value) => ({ label: labels[value], value }));

const KINDS = optionsOf(WORDS.drives.kinds, Object.keys(driveFaults));
const PROOFS = optionsOf(WORDS.drives.proofs, ['password', 'key']);
const KEYPADS = { endpoint: 'url', host: 'url', port: 'numeric', url: 'url' };

/**
 * Asks where a drive is and how to sign in to it. A `connected` drive keeps its kind and its folder.
 * `onSubmit` gets the draft, and the function that lets the screen be left without a question.
 */
export const AccessForm = ({ connected = false, draft, onSubmit }) => {
  const [choice, setChoice] = useState({ proof: draft.proof, provider: draft.provider });
  const names = [...fieldsOf(choice), ...(connected ? [] : ['folder'])];
  const [address] = names;

  const form = useForm({
    blames: { address_not_allowed: address, drive_unreachable: address, invalid_path: 'folder', invalid_url: address },
    initial: draft,
    onSubmit: (values) => onSubmit({ ...values, ...choice }, markSaved),
    // Each field is judged alone, so that text left in a hidden one cannot stand in for it.
    rules: Object.fromEntries(names.map((name) => [name, (text) => driveFaults[choice.provider][name]?.(text, {})])),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const choose = (name) => (value) => {
    setChoice({ ...choice, [name]: value });
    form.clearErrors();
  };

  return (
    <View gap>
      <Text color="muted">{WORDS.drives.intro}</Text>
      {!connected && (
        <Segments label={WORDS.drives.kind} onChange={choose('provider')} options={KINDS} value={choice.provider} />
      )}
      {names.map((name, index) => (
        <Fragment key={name}>
          <FormField
            {...WORDS.drives.fields[name]}
            form={form}
            inputMode={KEYPADS[name]}
            multiline={name === 'privateKey'}
            name={name}
            next={names[index + 1]}
            secret={SECRETS.includes(name)}
          />
          {choice.provider === 'driveC' && name === 'username' && (
            <Segments label={WORDS.drives.proof} onChange={choose('proof')} options={PROOFS} value={choice.proof} />
          )}
        </Fragment>
      ))}
      <FormButton form={form}>{connected ? WORDS.drives.saveAndSync : WORDS.drives.next}</FormButton>
      <Text center color="muted" size="caption">
        {WORDS.drives.sealed}
      </Text>
    </View>
  );
};

AccessForm.propTypes = {
  connected: PropTypes.bool,
  draft: PropTypes.object.isRequired,
  onSubmit: PropTypes.func.isRequired,
};
