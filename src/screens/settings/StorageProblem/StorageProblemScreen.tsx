import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SafetyCopy } from '../../../domain/safetyCopies/copy';
import { useNameAmongBooks } from '../../../state/session/device';
import type { StorageProblem } from '../../../state/session/opening';
import { appI18n } from '../../../text/i18n';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import type { Glyph } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { BackupFailureNotice } from '../Backup/BackupFailureNotice';
import { SafetyCopiesSheet } from '../Backup/SafetyCopiesSheet';
import { NewBookDialog } from './NewBookDialog';
import { OtherBooks } from './OtherBooks';

interface Wording {
  icon: Glyph;
  title: MessageDescriptor;
  message: MessageDescriptor;
}

const UNEXPLAINED = {
  icon: HardDrive,
  title: msg`The books could not be opened`,
  message: Platform.select({
    web: msg`Nothing has been changed. Part of the app may not have loaded, so check the connection and try again. If this comes back, reload the page.`,
    default: msg`Nothing has been changed. Try again, and restart the app if this comes back.`,
  }),
};

const PROBLEMS: Record<StorageProblem, Wording> = {
  blocked: {
    icon: AppWindow,
    title: msg`Open in another tab`,
    message: msg`Only one tab can keep the books. Carry on in the other one, or close it and this one takes over.`,
  },
  full: {
    icon: HardDrive,
    title: msg`This device is out of space`,
    message: msg`Nothing has been lost. Delete a few videos or other large files, then try again. Do not clear this app’s data.`,
  },
  damaged: {
    icon: FileExclamationPoint,
    title: msg`This book is damaged`,
    message: msg`Its file cannot be read, and has been left as it is. You can set it aside and restore a safety copy or your latest backup.`,
  },
  newer: {
    icon: CircleArrowUp,
    title: msg`Update the app`,
    message: msg`A newer version of the app wrote these books. They are untouched, and will open once you update.`,
  },
  unavailable: {
    icon: HardDrive,
    title: msg`Nowhere to keep the books`,
    message: Platform.select({
      web: msg`This browser gives the app no storage, so scores would be lost. Allow site data, leave private browsing, and use an https or localhost address.`,
      default: msg`The app cannot reach its storage. Nothing has been erased. Restart the phone, then try again.`,
    }),
  },
  gone: UNEXPLAINED,
  invalid: UNEXPLAINED,
  failed: UNEXPLAINED,
};

interface Props {
  problem: StorageProblem;
  onRetry: () => Promise<void>;
}

export function StorageProblemScreen({ problem, onRetry }: Props) {
  const [retry, setRetry] = useState<'running' | { met: StorageProblem }>();
  const [showsCopies, setShowsCopies] = useState(false);
  const [newBook, setNewBook] = useState<{ copy?: SafetyCopy }>();
  const { icon, title, message } = PROBLEMS[problem];
  const name = useNameAmongBooks();
  const isDamaged = problem === 'damaged';

  async function tryAgain() {
    setRetry('running');
    await onRetry();
    setRetry({ met: problem });
  }

  const footer = (
    <>
      {retry !== 'running' && retry?.met === problem && (
        <Notice message={t`Tried again, with the same result.`} />
      )}
      {problem !== 'unavailable' && (
        <Button
          variant={isDamaged ? 'primary' : 'secondary'}
          label={t`Safety copies`}
          testID="safety-copies"
          onPress={() => setShowsCopies(true)}
        />
      )}
      {isDamaged && (
        <Button variant="secondary" label={t`Restore a backup`} onPress={() => setNewBook({})} />
      )}
      <Button
        label={t`Try again`}
        variant={isDamaged ? 'quiet' : 'primary'}
        busy={retry === 'running'}
        onPress={tryAgain}
      />
    </>
  );

  return (
    <Screen title={name ?? t`Rummy Score Ledger`} footer={problem !== 'blocked' && footer}>
      <BackupFailureNotice />
      <View style={styles.middle}>
        <EmptyState
          icon={icon}
          title={appI18n._(title)}
          message={appI18n._(message)}
          testID={`storage-${problem}`}
        />
      </View>
      {name !== null && problem !== 'blocked' && <OtherBooks />}
      {showsCopies && (
        <SafetyCopiesSheet
          forOpenBook
          onRestore={isDamaged ? (copy) => setNewBook({ copy }) : undefined}
          onClose={() => setShowsCopies(false)}
        />
      )}
      {newBook && isDamaged && <NewBookDialog {...newBook} onClose={() => setNewBook(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
