import type { Refusal } from './refusal';

export type Result<T, R = Refusal> = { ok: true; value: T } | { ok: false; refusal: R };

export const accept = <T>(value: T): { ok: true; value: T } => ({ ok: true, value });

export const refuse = <const R>(refusal: R): { ok: false; refusal: R } => ({ ok: false, refusal });
