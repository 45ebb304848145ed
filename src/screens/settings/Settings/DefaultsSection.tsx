import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { defaultRules } from '../../../domain/game/prefill';
import { GAME_TYPES, type GameType } from '../../../domain/records/rules';
import { useSettings } from '../../../state/queries/settings';
import { gameTypeName } from '../../../text/gameTypes';
import { describeRules } from '../../../text/rules';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { methodText } from '../../play/rulesForm';
import { DefaultsSheet } from './DefaultsSheet';

export function DefaultsSection() {
  const settings = useSettings();
  const [editing, setEditing] = useState<GameType | null>(null);
  return (
    <Section
      title={t`Default penalties and rules`}
      hint={t`For new games. A game that has started keeps its own, and so does a group.`}
    >
      <Paper>
        {GAME_TYPES.map((type) => {
          const rules = defaultRules(type, settings);
          return (
            <Row
              key={type}
              chevron
              leading={<GameTypeCard type={type} size={30} />}
              title={gameTypeName(type)}
              subtitle={describeRules({ type, rules }, methodText(type, rules))}
              testID={`defaults-${type}`}
              onPress={() => setEditing(type)}
            />
          );
        })}
      </Paper>
      {editing && (
        <DefaultsSheet
          type={editing}
          saved={defaultRules(editing, settings)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
