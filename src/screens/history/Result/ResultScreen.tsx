import { t } from '@lingui/core/macro';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useState } from 'react';

import { gameDayOf } from '../../../domain/days';
import { now } from '../../../state/clock';
import { useGameRecords } from '../../../state/queries/gameRecords';
import { Screen } from '../../../ui/Screen';
import { showToast } from '../../../ui/toast';
import type { ScreenProps } from '../../routes';
import { Missing } from '../../shared/Missing';
import { ResultEditor } from './ResultEditor';
import { blankForm, formAfter, formOf } from './resultForm';

/** A game known only by its nets, to enter or to correct. */
export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { gameId, afterId } = route.params ?? {};
  const sourceId = gameId ?? afterId;
  const source = useGameRecords(sourceId ?? '');
  // The toast outlives this screen, which can then no longer navigate.
  const root = use(NavigationContainerRefContext);
  const [blank] = useState(() => blankForm(gameDayOf(now())));

  function showInHistory(savedId: string) {
    navigation.popTo('History');
    showToast(t`Result saved`, {
      label: t`Add another`,
      onPress: () => root?.dispatch(StackActions.push(route.name, { afterId: savedId })),
    });
  }

  function backToGame() {
    navigation.goBack();
    showToast(t`Correction saved`);
  }

  if (!sourceId) return <ResultEditor first={blank} onSaved={showInHistory} />;
  if (source === undefined) return <Screen title={t`Past game`} />;
  if (source?.game.kind !== 'result') return <Missing title={t`Past game`} what="game" />;
  return gameId ? (
    <ResultEditor key={gameId} first={formOf(source)} gameId={gameId} onSaved={backToGame} />
  ) : (
    <ResultEditor key={afterId} first={formAfter(formOf(source))} onSaved={showInHistory} />
  );
}
