import type { I18n } from '@lingui/core';

/** What it takes to put ids and amounts into words. */
export interface Voice {
  i18n: I18n;
  nameOf: (playerId: string) => string;
  currency: string;
  /** Only where the device has another book to tell it from. */
  bookName?: string | null;
}
