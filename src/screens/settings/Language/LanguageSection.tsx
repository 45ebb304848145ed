import { t } from '@lingui/core/macro';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';

import { setSharedLanguage } from '../../../actions/settings';
import { useSettings } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { LANGUAGE_CODES, languageOf, LANGUAGES, type Language } from '../../../text/languages';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useRefusalText } from '../../shared/useRefusalText';
import { LanguageChoice, unreviewedText } from './LanguageChoice';

const nameOf = (language: Language | null) =>
  language ? LANGUAGES[language].name : t`Same as the app`;

interface SheetProps {
  chosen: Language | null;
  onClose: () => void;
}

function SharedLanguageSheet({ chosen, onClose }: SheetProps) {
  const { run, failure } = useAction(setSharedLanguage);
  const describe = useRefusalText();
  return (
    <Sheet
      title={t`Language for sharing`}
      subtitle={t`Messages, pictures and statements from this book are written in it.`}
      onClose={onClose}
    >
      <Notice message={describe(failure)} />
      <Paper role="radiogroup" aria-label={t`Language for sharing`}>
        {[null, ...LANGUAGE_CODES].map((language) => (
          <RadioRow
            key={language}
            title={nameOf(language)}
            checked={language === chosen}
            testID={`shared-in-${language ?? 'app'}`}
            onChange={async () => (await run({ language }))?.ok && onClose()}
          />
        ))}
      </Paper>
      <Text variant="caption" tone="muted">
        {unreviewedText()}
      </Text>
    </Sheet>
  );
}

export function LanguageSection() {
  const shared = languageOf(useSettings().language) ?? null;
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Section title={t`Language`} hint={unreviewedText()}>
      <LanguageChoice />
      <Paper>
        <Row
          chevron
          icon={MessageSquareText}
          title={t`Language for sharing`}
          subtitle={nameOf(shared)}
          testID="shared-language"
          onPress={() => setChoosing(true)}
        />
      </Paper>
      {isChoosing && <SharedLanguageSheet chosen={shared} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
