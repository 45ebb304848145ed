import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import { reopenGame } from '../../actions/play';
import type { GameLog } from '../../domain/game/log';
import { replay } from '../../domain/game/replay';
import { checkRoundCanStart } from '../../domain/game/round';
import { useDraft } from '../../state/queries/game';
import { useAction } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { useStartOver } from '../routes';
import { useRefusalText } from '../shared/useRefusalText';

interface Props {
  log: GameLog;
  /** Called before going back to the round. */
  onLeave: () => void;
}

/** For whatever would drop a game's draft: it says so, and offers to go back to it. */
export function DraftNotice({ log, onLeave }: Props) {
  const { game, rounds } = log;
  const params = { gameId: game.id };
  const draft = useDraft(game.id);
  const reopen = useAction(reopenGame);
  const startOver = useStartOver();
  const describe = useRefusalText();
  if (!draft) return null;

  async function goBack() {
    if (game.state === 'ended' && !(await reopen.run(params))?.ok) return;
    onLeave();
    startOver({ name: 'Scoreboard', params }, { name: 'AddRound', params });
  }

  const round = rounds.length + 1;
  return (
    <Stack gap="sm">
      <Notice
        kind="caution"
        testID="draft-notice"
        message={t`Round ${round} is typed but not saved, and will not count.`}
        action={
          !checkRoundCanStart(game, replay(log).table) && (
            <Button
              small
              variant="secondary"
              label={t`Go back to round ${round}`}
              testID="back-to-draft"
              style={styles.offer}
              onPress={goBack}
            />
          )
        }
      />
      <Notice message={describe(reopen.failure)} />
    </Stack>
  );
}

// It takes the notice's padding too, and its label wraps.
const styles = StyleSheet.create({
  offer: { width: 128, marginVertical: -6, marginRight: -8 },
});
