import { t } from '@lingui/core/macro';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { activePlayers } from '../../../domain/people';
import type { GameType } from '../../../domain/records/rules';
import { usePlayers } from '../../../state/queries/players';
import { useIsSample } from '../../../state/session/sample';
import { Button } from '../../../ui/Button';
import { FeltPanel } from '../../../ui/FeltPanel';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { useLanguage } from '../../../ui/language';
import { Rule } from '../../../ui/Paper';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { loadLaterScreens } from '../../lazyScreen';
import { useAppNavigation } from '../../routes';
import { BackupFailureNotice } from '../../settings/Backup/BackupFailureNotice';
import { useRestore } from '../../settings/Backup/useRestore';
import { LanguageChoice, unreviewedText } from '../../settings/Language/LanguageChoice';

const HAND: GameType[] = ['pool51', 'pool201', 'pool101', 'points', 'single'];

/** For a new phone, a browser that has lost its data, or a group that has kept a sheet. */
function RestoreOffer() {
  const navigation = useAppNavigation();
  const restore = useRestore();
  return (
    <Stack gap="sm" style={styles.restore}>
      <Inline wrap gap="none" justify="center">
        <Button
          small
          variant="quiet"
          icon={FileSpreadsheet}
          label={t`Import results`}
          testID="open-import"
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          small
          variant="quiet"
          icon={Download}
          label={t`Restore a backup`}
          testID="restore-backup"
          onPress={restore.fromFile}
        />
      </Inline>
      <BackupFailureNotice />
      {restore.preview}
    </Stack>
  );
}

/** Only a reader of a translation needs the notice. */
function LanguageOffer() {
  return (
    <Stack gap="none" style={styles.languages}>
      <Rule />
      <LanguageChoice />
      {useLanguage() !== 'en' && (
        <Text variant="caption" tone="muted" align="center" style={styles.notice}>
          {unreviewedText()}
        </Text>
      )}
    </Stack>
  );
}

/** The table before the first game. */
export function Welcome() {
  const navigation = useAppNavigation();
  const canPlay = activePlayers(usePlayers()).length >= 2;
  const isSample = useIsSample();
  const [isDealing, setDealing] = useState(false);

  async function showSample() {
    setDealing(true);
    try {
      await (await loadLaterScreens()).openSample();
    } catch {
      setDealing(false);
      showToast(t`The sample could not be opened. Try again.`);
    }
  }

  return (
    <>
      <FeltPanel testID="welcome" style={styles.panel}>
        <View style={styles.hand}>
          {HAND.map((type, index) => (
            <View key={type} style={styles.card(index - 2)}>
              <GameTypeCard type={type} size={42} />
            </View>
          ))}
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          align="center"
          style={styles.sentence}
        >
          {canPlay
            ? t`The table is ready for your first game.`
            : t`Add players to start your first game.`}
        </Text>
        <Inline wrap justify="center">
          <Button
            small
            label={t`Add players`}
            icon={UserPlus}
            variant={canPlay ? 'secondary' : 'brass'}
            testID="add-players"
            onPress={() => navigation.navigate('Players')}
          />
          {!isSample && (
            <Button
              small
              variant="quiet"
              label={t`See a sample`}
              spokenLabel={t`See a sample season`}
              busy={isDealing}
              testID="open-sample"
              onPress={showSample}
            />
          )}
        </Inline>
        <LanguageOffer />
      </FeltPanel>
      {!isSample && <RestoreOffer />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: 8, paddingTop: 14, paddingBottom: 0 },
  languages: { alignSelf: 'stretch', marginTop: 4 },
  notice: { paddingBottom: 12 },
  restore: { marginVertical: -8 },
  sentence: { maxWidth: 230 },
  hand: { flexDirection: 'row', height: 70 },
  card: (fromMiddle: number) => ({
    marginHorizontal: -3,
    marginTop: fromMiddle ** 2 * 3,
    height: 57,
    transform: [{ rotate: `${fromMiddle * 10}deg` }],
  }),
});
