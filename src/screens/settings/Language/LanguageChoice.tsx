import { t } from '@lingui/core/macro';
import { use } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { setLanguage } from '../../../actions/language';
import { useAction } from '../../../state/useAction';
import { LANGUAGE_CODES, LANGUAGES } from '../../../text/languages';
import { useLanguage } from '../../../ui/language';
import { Notice } from '../../../ui/Notice';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { OnFelt } from '../../../ui/tone';
import { Touchable } from '../../../ui/Touchable';
import { useRefusalText } from '../../shared/useRefusalText';

export const unreviewedText = () =>
  t`The translations were made by an AI model and have not yet been reviewed by native speakers.`;

/** Each language in its own script, so that it can be found from any other. */
export function LanguageChoice() {
  const isOnFelt = use(OnFelt);
  const spoken = useLanguage();
  const { run, failure } = useAction(setLanguage);
  const describe = useRefusalText();
  const [chosenTone, otherTone] = isOnFelt
    ? (['text', 'muted'] as const)
    : (['onPrimary', 'text'] as const);
  return (
    <>
      <Inline
        wrap
        gap="none"
        role="radiogroup"
        aria-label={t`Language`}
        style={!isOnFelt && styles.track}
      >
        {LANGUAGE_CODES.map((language) => (
          <Touchable
            key={language}
            role="radio"
            aria-checked={language === spoken}
            testID={`language-${language}`}
            style={[
              styles.option,
              language === spoken && (isOnFelt ? styles.underlined : styles.chosen),
            ]}
            onPress={() => run({ language })}
          >
            <Text
              language={language}
              variant="label"
              tone={language === spoken ? chosenTone : otherTone}
              style={styles.name}
            >
              {LANGUAGES[language].name}
            </Text>
          </Touchable>
        ))}
      </Inline>
      <Notice message={describe(failure)} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { padding: 2, borderRadius: theme.radius.sheet, backgroundColor: theme.colors.sunken },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.control,
  },
  chosen: { backgroundColor: theme.colors.primary },
  underlined: {
    paddingTop: 2,
    borderRadius: 0,
    borderBottomWidth: 2,
    borderBottomColor: theme.colors.brass,
  },
  name: { fontSize: 15 },
}));
