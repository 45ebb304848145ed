import { Platform } from 'react-native';

// They are pages of the app, so that they open offline and cannot go missing. They stay in English,
// since a translation that nobody has reviewed must not bind anyone.

type Clause = [heading: string, words: string];

const STORE = Platform.select({
  ios: 'the App Store',
  android: 'Google Play',
  default: 'your phone’s app store',
});

export const TERMS: Clause[] = [
  [
    'The app',
    'Rummy Score Ledger keeps scores and accounts. It runs no game, and holds or moves no money between players. You answer for what you enter, and for keeping to the law where you play.',
  ],
  [
    'Premium',
    `Premium is an optional subscription, sold and billed by ${STORE} under its own terms. You pay the price shown when you confirm, and again each month or year until you cancel.`,
  ],
  [
    'Cancelling',
    `Cancel under Subscriptions in ${STORE}, at least 24 hours before the next renewal. Premium lasts to the end of the period that you paid for. Deleting the app does not cancel it.`,
  ],
  ['Refunds', `Ask ${STORE} for a refund. A refund ends Premium.`],
  [
    'Your records',
    'They are yours, with or without Premium, and you can export them at any time. We have no copy and cannot recover them, so keep a backup.',
  ],
];

export const PRIVACY: Clause[] = [
  [
    'Your games',
    'Players, scores, payments and notes are kept on this device. They leave it only when you share or export them, or as part of your phone’s own backup.',
  ],
  [
    'Purchases',
    `To confirm a subscription, the app sends our server the store’s purchase token and a random id made for this install. The server checks the token with ${STORE} and keeps neither. The store also gets the id. We never see your name or payment details.`,
  ],
  [
    'Your connection',
    'The server sees your IP address when the app lists plans or confirms a subscription. It holds it for a few minutes to limit abuse, and does not log it.',
  ],
  [
    'No tracking',
    'There is no account, analytics or ad network. The only ad is our own, and it is built into the app.',
  ],
];
