import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLoad } from './useLoad';
import { DeviceService } from '../services';

const AGAIN_MS = 2000;

/**
 * `useLoad` for what changes on the server by itself. It loads again every two seconds while its screen is on top.
 * After a failure it waits for `reload`, for the screen to be uncovered, or for the network to change.
 */
export const useWatchedLoad = (load) => {
  const navigation = useNavigation();
  const onTop = useIsFocused();
  const { data, error, loading, reload } = useLoad(load);

  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);
  useEffect(() => DeviceService.onNetwork(reload), [reload]);

  useEffect(() => {
    if (!onTop || loading || error) return undefined;
    const timer = setTimeout(reload, AGAIN_MS);

    return () => clearTimeout(timer);
  }, [error, loading, onTop, reload]);

  return { data, error, reload };
};
