import { t } from '@lingui/core/macro';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType } from 'react';

import { useIsSample } from '../../../state/session/sample';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { LeaveSampleButton } from './SampleStrip';

/** A backup made or restored in the sample would mix it with the real book, so Settings stays shut. */
export function notInSample(SettingsScreen: ComponentType) {
  return function GuardedSettings() {
    if (!useIsSample()) return <SettingsScreen />;
    return (
      <Screen title={t`Settings`} footer={<LeaveSampleButton />}>
        <EmptyState
          icon={Settings}
          title={t`Settings are for your own books`}
          message={t`Leave the sample to change them, or to make or restore a backup.`}
        />
      </Screen>
    );
  };
}
