export type Queue = <T>(work: () => Promise<T>) => Promise<T>;

/**
 * Runs work one piece at a time, in the order given. Watermelon's own queue waits on a timer
 * between pieces, which a hidden tab slows and a backgrounded Android app pauses.
 */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.then(ignore, ignore);
    return result;
  };
}

const ignore = () => undefined;
