const COLLECT_EVERY_BYTES = 4 * 2 ** 20;
/** Growth outside its heap at which V8 begins a full collection. */
const PROMPT_BYTES = 64 * 2 ** 20;

let uncollected = 0;

/**
 * Text that crosses between the page and SQLite's worker leaves a copy on each side, outside the
 * heap. The engine does not count these, and only a full collection frees them, so a long job would
 * pile up the whole book twice. A large buffer brings one on, and takes no memory while untouched.
 */
export function noteTraffic(bytes: number): void {
  uncollected += bytes;
  if (uncollected < COLLECT_EVERY_BYTES) return;
  uncollected = 0;
  try {
    new ArrayBuffer(PROMPT_BYTES);
  } catch {
    // An engine collects before it gives up.
  }
}

interface Message {
  data?: { source?: string };
  result?: { firstRowValues?: unknown[] } | unknown[][];
}

/** A last listener. An event too lives until a full collection, and would keep its text for as long. */
export function forgetMessage({ data: message }: MessageEvent<Message>): void {
  const { data, result } = message;
  const values = Array.isArray(result) ? result.flat() : (result?.firstRowValues ?? [data?.source]);
  for (const value of values) {
    if (typeof value === 'string') noteTraffic(value.length);
  }
  message.data = message.result = undefined;
}
