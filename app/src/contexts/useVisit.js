import { useCallback } from 'react';

import { useApp } from './app';
import { serverAddressOf, WORDS } from '../modules';
import { HostService, ServerService } from '../services';

/**
 * `visit()` gives a client for the public pages of the server that a link names, or else of this device's server.
 * Anyone can write a link, so the client holds no token, and an address that is not HTTPS throws.
 */
export const useVisit = (linked) => {
  const { session, settings } = useApp();
  const server = linked ?? session?.server ?? settings.server ?? HostService.managedServer;

  return useCallback(() => {
    try {
      return ServerService.visit(serverAddressOf(server));
    } catch (cause) {
      throw new Error(WORDS.sharedLink.unusable, { cause });
    }
  }, [server]);
};
