import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { Paise } from '../../domain/money/paise';
import { sharePicture } from '../../state/device';
import { useNameOf } from '../../state/players';
import { usePremium } from '../../state/premium';
import { useMoney } from '../../state/settings';
import { Button } from '../../ui/Button';
import { FeltPanel } from '../../ui/FeltPanel';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import { useAppNavigation } from '../routes';

interface Props {
  title: string;
  subtitle: string;
  /** The highest first. */
  nets: readonly { playerId: string; net: Paise }[];
}

function PictureSheet({ title, subtitle, nets, onClose }: Props & { onClose: () => void }) {
  const card = useRef<View>(null);
  const [hasFailed, setFailed] = useState(false);
  const nameOf = useNameOf();
  const money = useMoney();
  const share = () =>
    card.current && sharePicture(card.current).then(onClose, () => setFailed(true));
  return (
    <Sheet
      title="Share as a picture"
      onClose={onClose}
      footer={<Button label="Share" testID="confirm" onPress={share} />}
    >
      <View ref={card} collapsable={false}>
        <FeltPanel>
          <Stack gap="none">
            <Text variant="title" tone="brass">
              {title}
            </Text>
            <Text tone="muted">{subtitle}</Text>
          </Stack>
          {nets.map(({ playerId, net }) => (
            <Inline key={playerId}>
              <Stack fill>
                <Text variant="heading">{nameOf(playerId)}</Text>
              </Stack>
              <Text variant="figure" tone={netTone(net)}>
                {money.net(net)}
              </Text>
            </Inline>
          ))}
          <Text variant="overline" tone="muted">
            Rummy Score Ledger
          </Text>
        </FeltPanel>
      </View>
      <Notice message={hasFailed ? 'The picture could not be shared. Try again.' : null} />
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
        title="Share as a picture"
        subtitle={isPremium ? undefined : 'With Premium'}
        testID="share-picture"
        onPress={() => (isPremium ? setOpen(true) : navigation.navigate('Paywall'))}
      />
      {isOpen && <PictureSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
