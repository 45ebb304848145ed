import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { StorageProblem } from '../../../state/session/opening';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import type { Glyph } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { NewBookDialog } from './NewBookDialog';

const UNEXPLAINED = {
  icon: HardDrive,
  title: 'The books could not be opened',
  message: Platform.select({
    web: 'Nothing has been changed. Part of the app may not have loaded, so check the connection and try again. If this comes back, reload the page.',
    default: 'Nothing has been changed. Try again, and restart the app if this comes back.',
  }),
};

const PROBLEMS: Record<StorageProblem, { icon: Glyph; title: string; message: string }> = {
  blocked: {
    icon: AppWindow,
    title: 'Open in another tab',
    message:
      'Only one tab can keep the books. Carry on in the other one, or close it and this one takes over.',
  },
  full: {
    icon: HardDrive,
    title: 'This device is out of space',
    message:
      'Nothing has been lost. Delete a few videos or other large files, then try again. Do not clear this app’s data.',
  },
  damaged: {
    icon: FileExclamationPoint,
    title: 'The books are damaged',
    message:
      'Their file cannot be read, and has been left as it is. You can set it aside and restore your latest backup.',
  },
  newer: {
    icon: CircleArrowUp,
    title: 'Update the app',
    message:
      'A newer version of the app wrote these books. They are untouched, and will open once you update.',
  },
  unavailable: {
    icon: HardDrive,
    title: 'Nowhere to keep the books',
    message: Platform.select({
      web: 'This browser gives the app no storage, so scores would be lost. Allow site data, leave private browsing, and use an https or localhost address.',
      default:
        'The app cannot reach its storage. Nothing has been erased. Restart the phone, then try again.',
    }),
  },
  invalid: UNEXPLAINED,
  failed: UNEXPLAINED,
};

interface Props {
  problem: StorageProblem;
  onRetry: () => Promise<void>;
}

export function StorageProblemScreen({ problem, onRetry }: Props) {
  const [retry, setRetry] = useState<'running' | { met: StorageProblem }>();
  const [isAsking, setAsking] = useState(false);
  const isDamaged = problem === 'damaged';

  async function tryAgain() {
    setRetry('running');
    await onRetry();
    setRetry({ met: problem });
  }

  const footer = (
    <>
      {retry !== 'running' && retry?.met === problem && (
        <Notice message="Tried again, with the same result." />
      )}
      {isDamaged && <Button label="Restore a backup" onPress={() => setAsking(true)} />}
      <Button
        label="Try again"
        variant={isDamaged ? 'secondary' : 'primary'}
        busy={retry === 'running'}
        onPress={tryAgain}
      />
    </>
  );

  return (
    <Screen title="Rummy Score Ledger" footer={problem !== 'blocked' && footer}>
      <View style={styles.middle}>
        <EmptyState {...PROBLEMS[problem]} testID={`storage-${problem}`} />
      </View>
      {isAsking && isDamaged && <NewBookDialog onClose={() => setAsking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
