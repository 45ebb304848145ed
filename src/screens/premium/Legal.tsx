import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { appI18n } from '../../text/i18n';
import { Button } from '../../ui/Button';
import { useLanguage } from '../../ui/language';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PRIVACY, TERMS } from './legalPages';

const PAGES = [
  { title: msg`Terms of use`, clauses: TERMS },
  { title: msg`Privacy policy`, clauses: PRIVACY },
];

export function Legal() {
  const isEnglish = useLanguage() === 'en';
  const [open, setOpen] = useState<(typeof PAGES)[number] | null>(null);
  return (
    <Inline justify="center" gap="xs" wrap>
      {PAGES.map((page, place) => (
        <Button
          key={place}
          small
          variant="quiet"
          label={appI18n._(page.title)}
          testID={`legal-${place}`}
          onPress={() => setOpen(page)}
        />
      ))}
      {open && (
        <Sheet
          title={appI18n._(open.title)}
          subtitle={isEnglish ? undefined : t`This page is in English only.`}
          onClose={() => setOpen(null)}
        >
          {open.clauses.map(([heading, words]) => (
            <Stack key={heading} gap="xs">
              <Text language="en" role="heading" aria-level={3} variant="strong">
                {heading}
              </Text>
              <Text language="en" tone="muted">
                {words}
              </Text>
            </Stack>
          ))}
          <Button variant="secondary" label={t`Done`} onPress={() => setOpen(null)} />
        </Sheet>
      )}
    </Inline>
  );
}
