import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLater } from './useLater';
import { useLoad } from './useLoad';
import { DeviceService } from '../services';

const AGAIN_MS = 2000;

/**
 * `useLoad` for what changes on the server by itself. It loads again every two seconds while its screen is on top.
 * After a failure it waits for `reload`, for the screen to be uncovered, or for the network to change.
 */
export const useWatchedLoad = (load) => {
  const navigation = useNavigation();
  const { data, error, loading, reload } = useLoad(load);

  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);
  useEffect(() => DeviceService.onNetwork(reload), [reload]);
  useLater(!loading && !error, AGAIN_MS, reload);

  return { data, error, reload };
};
