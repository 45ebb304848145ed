import { plural, t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { removeRecord } from '../../../actions/ledgerRecords';
import { isDerived } from '../../../domain/ledger/reversal';
import { useSource } from '../../../state/queries/ledger';
import { useMoney } from '../../../state/queries/settings';
import { useVoice } from '../../../state/queries/voice';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Paper } from '../../../ui/Paper';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { useAppNavigation } from '../../routes';
import { GameRow } from '../../shared/GameRow';
import { ChangeSheet } from './ChangeSheet';
import { EditSheet } from './EditSheet';
import { EntryFacts } from './EntryFacts';
import { entryWording } from './entryWording';

const FIRST_GAMES = 5;

/** The record behind an entry: its facts, its games, and the ways to edit and remove it. */
export function SourceSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const navigation = useAppNavigation();
  const [limit, setLimit] = useState(FIRST_GAMES);
  const [change, setChange] = useState<'edit' | 'remove' | null>(null);
  const found = useSource(id, limit);
  const voice = useVoice();
  const money = useMoney();
  if (!found) return null;

  const hasScreen = found.kind === 'payment' || found.kind === 'expense';
  if (change === 'edit' && !hasScreen) return <EditSheet old={found} onClose={onClose} />;

  const { kind, games, count } = found;
  const { title, facts } = entryWording(found, voice, money);
  const against = plural(count, {
    one: `Counts against ${count} game`,
    other: `Counts against ${count} games`,
  });

  function edit() {
    if (!hasScreen) return setChange('edit');
    onClose();
    navigation.navigate(kind === 'payment' ? 'RecordPayment' : 'Expense', { editId: id });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          {!isDerived(found) && (
            <Button
              variant="danger"
              icon={Trash}
              label={t`Remove`}
              testID="remove-entry"
              onPress={() => setChange('remove')}
            />
          )}
          <Button
            variant="secondary"
            icon={Pencil}
            label={isDerived(found) ? t`Change the date` : t`Edit`}
            testID="edit-entry"
            onPress={edit}
          />
        </ButtonRow>
      }
    >
      <EntryFacts facts={facts} />
      {count > 0 && (
        <Section title={kind === 'correction' ? t`Game` : against}>
          <Paper>
            {games.map((game) => (
              <GameRow
                key={game.id}
                game={game}
                testID="against-game"
                onPress={() => {
                  onClose();
                  navigation.navigate('GameDetail', { gameId: game.id });
                }}
              />
            ))}
          </Paper>
          {games.length < count && (
            <Button
              small
              variant="quiet"
              label={t`Show earlier games`}
              onPress={() => setLimit(games.length * 2)}
            />
          )}
        </Section>
      )}
      {change === 'remove' && (
        <ChangeSheet
          change="remove"
          old={found}
          action={removeRecord}
          input={{ id }}
          onDone={onClose}
          onClose={() => setChange(null)}
        />
      )}
    </Sheet>
  );
}
