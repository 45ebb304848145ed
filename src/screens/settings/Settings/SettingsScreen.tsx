import { t } from '@lingui/core/macro';
import { useRoute } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { Button } from '../../../ui/Button';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Stack } from '../../../ui/Stack';
import { useReveal } from '../../../ui/useReveal';
import { ImportRow } from '../../import/ImportRow';
import { PremiumSection } from '../../premium/PremiumSection';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { DataSection } from '../Backup/DataSection';
import { LanguageSection } from '../Language/LanguageSection';
import { BooksRow } from './BooksRow';
import { DefaultsSection } from './DefaultsSection';
import { MoneySection } from './MoneySection';
import { ThemeSection } from './ThemeSection';

/** Everyday choices come first, and what cannot be undone comes last. */
export function SettingsScreen() {
  const navigation = useAppNavigation();
  const route = useRoute<ScreenProps<'Settings'>['route']>();
  const { scrollRef, formProps, partProps } = useReveal(route.params?.at);
  return (
    <Screen
      title={t`Settings`}
      scrollRef={scrollRef}
      actions={
        <Button
          small
          variant="quiet"
          icon={CircleQuestionMark}
          label={t`Help`}
          testID="open-help"
          onPress={() => navigation.navigate('Help')}
        />
      }
    >
      <Stack gap="lg" {...formProps}>
        <ThemeSection />
        <LanguageSection />
        <MoneySection />
        <DefaultsSection />
        <Section title={t`Books and past results`}>
          <Paper>
            <BooksRow />
            <ImportRow />
          </Paper>
        </Section>
        <PremiumSection />
        <Stack {...partProps('data')}>
          <DataSection />
        </Stack>
      </Stack>
    </Screen>
  );
}
