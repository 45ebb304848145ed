import { useCallback } from 'react';

import { useVoice } from '../../state/queries/voice';
import type { Failure } from '../../state/useAction';
import { refusalText } from '../../text/refusals';

/** Puts a refusal or a failed write in words. No failure gives undefined, as an `error` prop wants. */
export function useRefusalText() {
  const voice = useVoice();
  return useCallback(
    (failure: Failure | null | undefined) => (failure ? refusalText(failure, voice) : undefined),
    [voice],
  );
}
