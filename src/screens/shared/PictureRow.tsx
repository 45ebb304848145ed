import { t } from '@lingui/core/macro';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type Ref } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Paise } from '../../domain/money/paise';
import type { GameType } from '../../domain/records/rules';
import type { Tally } from '../../domain/stats/totals';
import { sharePicture } from '../../actions/sharePicture';
import { usePremium } from '../../state/premium/entitlement';
import { useMoney } from '../../state/queries/settings';
import { useIsSample } from '../../state/session/sample';
import { Button } from '../../ui/Button';
import { FeltPanel } from '../../ui/FeltPanel';
import { GameTypeCard } from '../../ui/GameTypeCard';
import { Rule } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';
import { Tallies } from './Tallies';
import { useCramped } from '../../ui/useCramped';

interface Props {
  title: string;
  subtitle: string;
  /** Drawn as its card, on the picture of one game. */
  type?: GameType;
  /** The best first. */
  tallies: readonly Tally[];
  welfare?: Paise;
}

function Picture({ title, subtitle, type, tallies, welfare, ref }: Props & { ref: Ref<View> }) {
  const money = useMoney();
  const isCramped = useCramped();
  const isSample = useIsSample();
  return (
    <View ref={ref} collapsable={false} style={styles.frame} testID="picture">
      <FeltPanel style={styles.card}>
        <Inline gap="md">
          <Stack fill gap="none">
            <Text variant="title" tone="brass">
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          </Stack>
          {type && !isCramped && <GameTypeCard type={type} />}
        </Inline>
        {isSample && (
          <Tag tone="brass" label={t`Sample · These players and amounts are made up.`} />
        )}
        <Rule />
        <Tallies tallies={tallies} />
        <Rule />
        <Inline wrap justify="space-between">
          <Text variant="caption" tone="muted">
            {t`Rummy Score Ledger`}
          </Text>
          {welfare ? (
            <Text variant="caption">{t`Welfare ${{ amount: money.format(welfare) }}`}</Text>
          ) : null}
        </Inline>
      </FeltPanel>
    </View>
  );
}

function PictureSheet({ onClose, ...picture }: Props & { onClose: () => void }) {
  const card = useRef<View>(null);
  const [isDrawing, setDrawing] = useState(false);

  function share() {
    if (!card.current) return;
    setDrawing(true);
    // On iOS a sheet that stayed open would cover the system's own.
    sharePicture(card.current, onClose).catch(() => {
      onClose();
      showToast(t`The picture could not be shared. Try again.`);
    });
  }

  return (
    <Sheet
      title={t`Share as a picture`}
      onClose={onClose}
      footer={
        <Button label={t`Share`} icon={Share2} busy={isDrawing} testID="confirm" onPress={share} />
      }
    >
      <Picture {...picture} ref={card} />
    </Sheet>
  );
}

export function PictureRow(props: Props) {
  const navigation = useAppNavigation();
  const isPremium = usePremium();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        chevron
        icon={isPremium ? ImageIcon : Lock}
        title={t`Share as a picture`}
        subtitle={isPremium ? undefined : t`With Premium`}
        testID="share-picture"
        onPress={() => (isPremium ? setOpen(true) : navigation.navigate('Paywall'))}
      />
      {isOpen && <PictureSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Square and opaque, because a chat fills a picture's clear corners with black or white.
  frame: { padding: theme.space.sm, backgroundColor: theme.colors.feltDeep },
  card: { borderWidth: 1, borderColor: theme.colors.brass, borderRadius: theme.radius.control },
}));
