import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { correctStake } from '../../actions/play';
import type { Game } from '../../domain/records/game';
import { useMoney } from '../../state/queries/settings';
import { useAction } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useRefusalText } from '../shared/useRefusalText';
import { readForm, toForm, type RulesForm } from './rulesForm';
import { StakeFields } from './StakeFields';

export function StakeSheet({ game, onClose }: { game: Game; onClose: () => void }) {
  const [edits, setEdits] = useState<Partial<RulesForm>>({});
  const [tried, setTried] = useState(false);
  const save = useAction(correctStake);
  const money = useMoney();
  const describe = useRefusalText();
  const form = { ...toForm(game.rules), ...edits };
  const rules = readForm(game.type, form, money);

  async function submit() {
    setTried(true);
    if (rules.ok && (await save.run({ gameId: game.id, ...rules.value }))?.ok) onClose();
  }

  return (
    <Sheet
      title={t`Stake and welfare`}
      subtitle={t`A change applies to the whole game`}
      dirty={Object.keys(edits).length > 0}
      onClose={onClose}
      footer={
        <>
          <Notice message={describe(save.failure)} />
          <Button label={t`Save`} busy={save.busy} testID="save-stake" onPress={submit} />
        </>
      }
    >
      <StakeFields
        type={game.type}
        form={form}
        errors={tried && !rules.ok ? rules.refusal : {}}
        onChange={(edit) => setEdits({ ...edits, ...edit })}
      />
    </Sheet>
  );
}
