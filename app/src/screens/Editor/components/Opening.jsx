import { LoadingState, Screen } from '../../../components';
import { useSlow } from '../../../contexts';

/** A note is usually read within a few frames, and a spinner for that long would only flicker and delay it. */
export const Opening = () =>
  useSlow() ? (
    <Screen>
      <LoadingState />
    </Screen>
  ) : null;
