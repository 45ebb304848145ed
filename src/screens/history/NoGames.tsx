import { t } from '@lingui/core/macro';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { Glyph } from '../../ui/Icon';
import { useAppNavigation } from '../routes';

interface Props {
  icon: Glyph;
  /** What the screen will show once there are games. */
  message: string;
  /** Given while a filter is set, which may be all that hides them. */
  onClear?: () => void;
}

export function NoGames({ icon, message, onClear }: Props) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t`No games here`}
      message={onClear ? t`None matches what you chose.` : message}
    >
      <Button
        small
        variant="secondary"
        label={onClear ? t`Show all games` : t`Start a game`}
        onPress={onClear ?? (() => navigation.navigate('NewGame'))}
      />
    </EmptyState>
  );
}
