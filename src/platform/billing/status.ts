import type { Status } from '../../domain/premium/service';

export const FREE: Status = { isPremium: false, expiresAt: null, receipt: null };

/** A service's latest answer, and who is listening for the next. */
export function holdStatus(initial: Status) {
  const listeners = new Set<(status: Status) => unknown>();
  const held = {
    current: initial,
    async publish(status: Status): Promise<Status> {
      held.current = status;
      await Promise.all([...listeners].map((listener) => listener(status)));
      return status;
    },
    onChange(listener: (status: Status) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return held;
}
