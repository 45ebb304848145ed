import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { relabelGame } from '../../actions/play';
import type { Game } from '../../domain/records/game';
import { useAction } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAppNavigation, type ScreenProps } from '../routes';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useRefusalText } from '../shared/useRefusalText';
import { GameGate } from './GameGate';
import { LabelFields } from './LabelFields';

/** A screen, because iOS would draw a sheet over its calendar. */
export function GameLabelScreen({ route }: ScreenProps<'GameLabel'>) {
  return (
    <GameGate title={t`Name and day`} gameId={route.params.gameId} states={['active', 'ended']}>
      {({ game }) => <LabelForm game={game} />}
    </GameGate>
  );
}

function LabelForm({ game }: { game: Game }) {
  const navigation = useAppNavigation();
  const asSaved = { name: game.name ?? '', day: game.day };
  const [label, setLabel] = useState(asSaved);
  const guard = useLeaveGuard(label.name !== asSaved.name || label.day !== asSaved.day);
  const relabel = useAction(relabelGame);

  async function save() {
    if (!(await relabel.run({ gameId: game.id, ...label }))?.ok) return;
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t`Name and day`}
      footer={
        <>
          <Notice message={useRefusalText()(relabel.failure)} />
          <Button label={t`Save`} busy={relabel.busy} testID="save-label" onPress={save} />
        </>
      }
    >
      <LabelFields
        {...label}
        onChange={(edit) => {
          relabel.clearFailure();
          setLabel({ ...label, ...edit });
        }}
      />
      {guard.dialog}
    </Screen>
  );
}
