import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { FoldRow } from '../../../ui/Fold';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { helpChapters, type Topic } from './topics';

export function HelpScreen() {
  return (
    <Screen title={t`Help`}>
      {helpChapters().map(({ title, topics }) => (
        <Section key={title} title={title}>
          <Paper>
            {topics.map((topic) => (
              <Answer key={topic.id} {...topic} />
            ))}
          </Paper>
        </Section>
      ))}
      <Text variant="caption" tone="muted" align="center">
        {t`Rummy Score Ledger needs no account and no network.`}
      </Text>
    </Screen>
  );
}

function Answer({ id, question, answer }: Topic) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FoldRow title={question} isOpen={isOpen} testID={`help-${id}`} onToggle={setOpen} />
      {isOpen && (
        <Text testID="help-answer" style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 14, paddingBottom: 14, fontSize: 15, lineHeight: 22 },
});
