import PropTypes from 'prop-types';
import { useCallback, useRef } from 'react';

import { Button, Fault } from '../../../components';
import { useLoad, useTask } from '../../../contexts';
import { WORDS } from '../../../modules';
import { ProviderService } from '../../../services';

/** `onProof` signs in with the provider's tokens. A refusal for want of an invite code goes to `onInviteFault`. */
export const ProviderButton = ({ onInviteFault, onProof, provider: { clientId, issuer, name } }) => {
  const prepare = useCallback(() => ProviderService.prepare({ clientId, issuer, name }), [clientId, issuer, name]);
  const { data: prepared } = useLoad(prepare);
  // Tokens that lacked only an invite still work, which spares a second visit to the provider.
  const uninvited = useRef(undefined);

  const { busy, error, run } = useTask(async () => {
    const proof = uninvited.current ?? (await (prepared ?? (await prepare()))());
    uninvited.current = undefined;
    try {
      if (proof) await onProof(proof);
    } catch (refusal) {
      if (refusal.details?.field !== 'inviteCode') throw refusal;
      uninvited.current = proof;
      onInviteFault(refusal);
    }
  });

  return (
    <>
      <Button busy={busy} onPress={run} variant="outlined">
        {WORDS.signIn.withProvider(name)}
      </Button>
      <Fault error={error} />
    </>
  );
};

ProviderButton.propTypes = {
  onInviteFault: PropTypes.func.isRequired,
  onProof: PropTypes.func.isRequired,
  provider: PropTypes.object.isRequired,
};
