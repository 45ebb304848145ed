import { t } from '@lingui/core/macro';
import MoonStar from 'lucide-react-native/icons/moon-star';

import type { Home } from '../../../state/queries/home';
import { Button } from '../../../ui/Button';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { useAppNavigation } from '../../routes';
import { GameRow } from '../../shared/GameRow';

export function RecentGames({ games }: { games: Home['recent'] }) {
  const navigation = useAppNavigation();
  return (
    <Section
      title={t`Recent games`}
      action={
        <Button
          small
          variant="quiet"
          label={t`See all`}
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      <Paper>
        {games.map(({ game, pot }) => (
          <GameRow
            key={game.id}
            game={game}
            pot={pot}
            testID="recent-game"
            onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
          />
        ))}
      </Paper>
    </Section>
  );
}

export function TonightLink({ gameId }: { gameId: string }) {
  const navigation = useAppNavigation();
  return (
    <Paper>
      <Row
        chevron
        icon={MoonStar}
        title={t`Tonight`}
        subtitle={t`Who is up, and who pays whom`}
        testID="open-tonight"
        onPress={() => navigation.navigate('Night', { gameId })}
      />
    </Paper>
  );
}
