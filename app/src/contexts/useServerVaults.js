import { useReplica } from './replica';
import { isStranded } from '../modules';

/** The account's vaults, without those that only this device still holds. */
export const useServerVaults = () => useReplica(({ vaults }) => vaults).filter((vault) => !isStranded(vault));
