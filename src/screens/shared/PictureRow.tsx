import { t } from '@lingui/core/macro';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { sharePicture } from '../../actions/sharePicture';
import { usePremium } from '../../state/premium/entitlement';
import { useSharedVoice } from '../../state/queries/sharedVoice';
import { useIsSample } from '../../state/session/sample';
import { signed, type PictureWords } from '../../text/reports/pictures';
import type { Voice } from '../../text/voice';
import { Button } from '../../ui/Button';
import { DrawingView } from '../../ui/picture/DrawingView';
import { layOut } from '../../ui/picture/layOut';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';

const WIDEST = 400;

interface Props {
  picture: (voice: Voice) => PictureWords;
}

const sayFailed = () => showToast(t`The picture could not be shared. Try again.`);

function PictureSheet({ picture, voice, onClose }: Props & { voice: Voice; onClose: () => void }) {
  const isSample = useIsSample();
  const { colors } = useUnistyles().theme;
  const width = Math.min(WIDEST, useWindowDimensions().width - 2 * space.lg);
  const drawing = useMemo(
    () => layOut(signed(picture(voice), isSample, voice), colors, voice.i18n),
    [picture, isSample, voice, colors],
  );
  // The sheet opens on the bare ground, and the rest is rendered in slices.
  const shown = useDeferredValue(drawing, { ...drawing, shapes: [], labels: [] });
  const card = useRef<View>(null);
  const [isDrawing, setDrawing] = useState(false);

  function share() {
    if (!card.current || shown.labels.length === 0) return;
    setDrawing(true);
    // On iOS a sheet that stayed open would cover the system's own.
    sharePicture(card.current, drawing, onClose).catch(() => {
      onClose();
      sayFailed();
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
      <DrawingView drawing={shown} width={width} ref={card} testID="picture" />
    </Sheet>
  );
}

export function PictureRow(props: Props) {
  const navigation = useAppNavigation();
  const isPremium = usePremium();
  const sharedVoice = useSharedVoice();
  const [voice, setVoice] = useState<Voice | null>(null);
  return (
    <>
      <Row
        chevron
        icon={isPremium ? ImageIcon : Lock}
        title={t`Share as a picture`}
        subtitle={isPremium ? undefined : t`With Premium`}
        testID="share-picture"
        onPress={() =>
          isPremium ? sharedVoice().then(setVoice, sayFailed) : navigation.navigate('Paywall')
        }
      />
      {voice && <PictureSheet {...props} voice={voice} onClose={() => setVoice(null)} />}
    </>
  );
}
