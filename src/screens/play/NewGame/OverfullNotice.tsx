import { plural } from '@lingui/core/macro';

import { LIMITS } from '../../../domain/limits';
import { Notice } from '../../../ui/Notice';

export function OverfullNotice({ players }: { players: number }) {
  const most = LIMITS.largeTable;
  const extra = players - most;
  if (extra <= 0) return null;
  const message = plural(extra, {
    one: `A table seats ${most} at most. Tap # name to leave it out.`,
    other: `A table seats ${most} at most. Tap # names to leave them out.`,
  });
  return <Notice message={message} />;
}
