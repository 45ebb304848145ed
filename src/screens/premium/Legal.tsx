import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { storeName } from './words';

interface Page {
  title: string;
  clauses: [heading: string, words: string][];
}

// They are pages of the app, so that they open offline and cannot go missing.
const pagesFor = (store: string): Page[] => [
  {
    title: t`Terms of use`,
    clauses: [
      [
        t`The app`,
        t`Rummy Score Ledger keeps scores and accounts. It runs no game, and holds or moves no money between players. You answer for what you enter, and for keeping to the law where you play.`,
      ],
      [
        t`Premium`,
        t`Premium is an optional subscription, sold and billed by ${store} under its own terms. You pay the price shown when you confirm, and again each month or year until you cancel.`,
      ],
      [
        t`Cancelling`,
        t`Cancel under Subscriptions in ${store}, at least 24 hours before the next renewal. Premium lasts to the end of the period that you paid for. Deleting the app does not cancel it.`,
      ],
      [t`Refunds`, t`Ask ${store} for a refund. A refund ends Premium.`],
      [
        t`Your records`,
        t`They are yours, with or without Premium, and you can export them at any time. We have no copy and cannot recover them, so keep a backup.`,
      ],
    ],
  },
  {
    title: t`Privacy policy`,
    clauses: [
      [
        t`Your games`,
        t`Players, scores, payments and notes are kept on this device. They leave it only when you share or export them, or as part of your phone’s own backup.`,
      ],
      [
        t`Purchases`,
        t`To confirm a subscription, the app sends our server the store’s purchase token and a random id made for this install. The server checks the token with ${store} and keeps neither. The store also gets the id. We never see your name or payment details.`,
      ],
      [
        t`Your connection`,
        t`The server sees your IP address when the app lists plans or confirms a subscription. It holds it for a few minutes to limit abuse, and does not log it.`,
      ],
      [
        t`No tracking`,
        t`There is no account, analytics or ad network. The only ad is our own, and it is built into the app.`,
      ],
    ],
  },
];

export function Legal() {
  const [open, setOpen] = useState<Page | null>(null);
  return (
    <Inline justify="center" gap="xs" wrap>
      {pagesFor(storeName()).map((page, place) => (
        <Button
          key={page.title}
          small
          variant="quiet"
          label={page.title}
          testID={`legal-${place}`}
          onPress={() => setOpen(page)}
        />
      ))}
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(null)}>
          {open.clauses.map(([heading, words]) => (
            <Stack key={heading} gap="xs">
              <Text role="heading" aria-level={3} variant="strong">
                {heading}
              </Text>
              <Text tone="muted">{words}</Text>
            </Stack>
          ))}
          <Button variant="secondary" label={t`Done`} onPress={() => setOpen(null)} />
        </Sheet>
      )}
    </Inline>
  );
}
