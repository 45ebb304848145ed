import { t } from '@lingui/core/macro';
import Play from 'lucide-react-native/icons/play';
import Scale from 'lucide-react-native/icons/scale';

import type { Game } from '../../../domain/records/game';
import { Button } from '../../../ui/Button';
import { useAppNavigation } from '../../routes';

interface Props {
  game: Game;
  title: string;
  onFelt?: boolean;
  onLeave?: () => void;
}

export function ResumeButton({ game, title, onFelt, onLeave }: Props) {
  const navigation = useAppNavigation();
  const hasEnded = game.state === 'ended';
  const icon = hasEnded ? Scale : Play;
  return (
    <Button
      label={hasEnded ? t`Settle` : t`Resume`}
      spokenLabel={hasEnded ? t`Settle ${title}` : t`Resume ${title}`}
      icon={onFelt ? icon : undefined}
      variant={onFelt ? 'brass' : 'quiet'}
      small={!onFelt}
      testID="resume-game"
      onPress={() => {
        onLeave?.();
        navigation.navigate(hasEnded ? 'Settlement' : 'Scoreboard', { gameId: game.id });
      }}
    />
  );
}
