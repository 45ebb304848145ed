import { t } from '@lingui/core/macro';

import { BookCover } from '../../ui/BookCover';
import { FeltPanel } from '../../ui/FeltPanel';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const CURRENCIES = ['₹', '₹', '$'];

export function BooksIntro() {
  return (
    <FeltPanel>
      <Inline>
        {CURRENCIES.map((currency, place) => (
          <BookCover key={place} place={place} currency={currency} />
        ))}
      </Inline>
      <Text variant="title">{t`A book for each circle`}</Text>
      <Text tone="muted">
        {t`Keep the club, the family and a trip apart. Each book has its own players, games, dues, fund and currency.`}
      </Text>
    </FeltPanel>
  );
}
