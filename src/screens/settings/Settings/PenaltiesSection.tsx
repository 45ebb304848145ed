import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { GAME_TYPES, type GameType, type Penalties } from '../../../domain/records/rules';
import { gameTypeName } from '../../../text/gameTypes';
import { useSettings } from '../../../state/queries/settings';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { PenaltiesSheet } from './PenaltiesSheet';

const summaryOf = ({ dropPenalty, middleDropPenalty, maxCount }: Penalties) =>
  t`Drop ${dropPenalty} · Middle ${middleDropPenalty} · Full ${maxCount}`;

export function PenaltiesSection() {
  const { penalties } = useSettings();
  const [editing, setEditing] = useState<GameType | null>(null);
  return (
    <Section
      title={t`Default penalties`}
      hint={t`For new games. A game that has started keeps its own, and so does a group.`}
    >
      <Paper>
        {GAME_TYPES.map((type) => (
          <Row
            key={type}
            chevron
            leading={<GameTypeCard type={type} size={30} />}
            title={gameTypeName(type)}
            subtitle={summaryOf(penalties[type])}
            testID={`penalties-${type}`}
            onPress={() => setEditing(type)}
          />
        ))}
      </Paper>
      {editing && (
        <PenaltiesSheet
          type={editing}
          saved={penalties[editing]}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
