import { t } from '@lingui/core/macro';

import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { DataSection } from '../Backup/DataSection';
import { BooksRow } from './BooksRow';
import { MoneySection } from './MoneySection';
import { DefaultsSection } from './DefaultsSection';
import { PremiumSection } from '../../premium/PremiumSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen() {
  return (
    <Screen title={t`Settings`}>
      <ThemeSection />
      <DataSection />
      <MoneySection />
      <Paper>
        <BooksRow />
      </Paper>
      <DefaultsSection />
      <PremiumSection />
      <Text variant="caption" tone="muted" align="center">
        {t`Rummy Score Ledger needs no account and no network.`}
      </Text>
    </Screen>
  );
}
