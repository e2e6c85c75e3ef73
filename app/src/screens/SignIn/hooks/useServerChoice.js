import { useEffect, useEffectEvent, useState } from 'react';

import { useApp } from '../../../contexts';
import { serverAddressOf } from '../../../modules';
import { HostService, ServerService } from '../../../services';

/**
 * The server that the form will use: the managed one, or a typed address. One never stands in for the other.
 * `check()` gives `{ server, health }` once that server has answered, or undefined with the cause in `error`.
 */
export const useServerChoice = () => {
  const { server: last } = useApp().settings;
  const { managedServer } = HostService;
  const [choice, setChoice] = useState(() =>
    managedServer && (!last || last === managedServer)
      ? { address: '', own: false }
      : { address: last ?? '', own: true },
  );
  const [checked, setChecked] = useState({});

  const check = async () => {
    try {
      const server = serverAddressOf(choice.own ? choice.address : managedServer);
      const answer = { health: await ServerService.check(server), server };
      setChecked({ ...answer, choice });

      return answer;
    } catch (error) {
      setChecked({ choice, error });

      return undefined;
    }
  };

  const checkIfKnown = useEffectEvent(() => (!choice.own || choice.address) && check());
  useEffect(() => {
    checkIfKnown();
  }, [choice.own]);

  const { error, health, server } = checked.choice === choice ? checked : {};

  return { ...choice, change: (changes) => setChoice({ ...choice, ...changes }), check, error, health, server };
};
