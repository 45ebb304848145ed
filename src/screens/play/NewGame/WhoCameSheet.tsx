import { plural, t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { matchesSearch } from '../../../domain/input/text';
import { LIMITS } from '../../../domain/limits';
import { activePlayers } from '../../../domain/people';
import { usePlayers } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { FieldLabel, TextField } from '../../../ui/TextField';
import { SeatGrid, SeatTile } from '../SeatGrid';
import { OverfullNotice } from './OverfullNotice';
import type { SeatingForm } from './useSeating';

/** Seats some of a large group, or any of the book's players. */
export function WhoCameSheet({ form }: { form: SeatingForm }) {
  const { memberIds } = form;
  const { playerIds } = form.seating;
  const players = activePlayers(usePlayers());
  const [showsAll, setShowsAll] = useState(!form.group || playerIds.length > 0);
  const [search, setSearch] = useState('');
  const found = players.filter(({ name }) => matchesSearch(name, search)).map(({ id }) => id);
  const members = found.filter((id) => memberIds.includes(id));
  const others = found.filter((id) => !memberIds.includes(id));
  const count = playerIds.length;

  function close(seatedIds = playerIds) {
    form.arrange(seatedIds);
    form.setAsksWhoCame(false);
  }

  const tiles = (ids: string[]) =>
    ids.length > 0 && (
      <SeatGrid across={showsAll ? 3 : 2}>
        {ids.map((id) => (
          <SeatTile key={id} playerId={id} seatedIds={playerIds} onPress={form.tap} />
        ))}
      </SeatGrid>
    );

  return (
    <Sheet
      title={t`Who came?`}
      subtitle={t`Tap the names in the order they sit`}
      testID="who-came"
      onClose={() => close()}
      footer={
        <>
          <OverfullNotice players={count} />
          <Button
            label={plural(count, { 0: 'Done', one: 'Seat # player', other: 'Seat # players' })}
            testID="done-seating"
            onPress={() => close()}
          />
        </>
      }
    >
      {showsAll && (
        <TextField
          hideLabel
          label={t`Search players`}
          placeholder={t`Search players`}
          icon={Search}
          testID="search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length === 0 && (
        <Text tone="muted">{t`Nobody has that name. Close this, and type it to add them.`}</Text>
      )}
      {tiles(members)}
      {showsAll && members.length > 0 && others.length > 0 && (
        <FieldLabel label={t`Other players`} />
      )}
      {showsAll && tiles(others)}
      {!showsAll && (
        <Inline wrap justify="center">
          {members.length <= LIMITS.largeTable && (
            <Button
              small
              variant="quiet"
              label={t`Everyone came`}
              testID="everyone-came"
              onPress={() => close([...new Set([...playerIds, ...memberIds])])}
            />
          )}
          {others.length > 0 && (
            <Button
              small
              variant="quiet"
              label={t`Show other players`}
              testID="other-players"
              onPress={() => setShowsAll(true)}
            />
          )}
        </Inline>
      )}
    </Sheet>
  );
}
