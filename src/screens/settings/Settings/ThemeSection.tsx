import { t } from '@lingui/core/macro';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useWindowDimensions } from 'react-native';

import { setTheme } from '../../../actions/device';
import { useTheme } from '../../../state/session/device';
import { useAction } from '../../../state/useAction';
import { Chips, Segmented } from '../../../ui/Choice';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { useRefusalText } from '../../shared/useRefusalText';

const themes = () =>
  [
    { value: 'system', label: t`System`, icon: Smartphone },
    { value: 'light', label: t`Light`, icon: Sun },
    { value: 'dark', label: t`Dark`, icon: Moon },
  ] as const;

/** With less, as when text is enlarged, the three choices wrap. */
const ROOM_FOR_SEGMENTS = 300;

export function ThemeSection() {
  const chosen = useTheme();
  const { run, failure } = useAction(setTheme);
  const describe = useRefusalText();
  const { width, fontScale } = useWindowDimensions();
  const Choice = width / fontScale < ROOM_FOR_SEGMENTS ? Chips : Segmented;
  return (
    <Section title={t`Theme`}>
      <Choice
        label={t`Theme`}
        options={themes()}
        value={chosen}
        onChange={(theme) => run({ theme })}
        testIDPrefix="theme"
      />
      <Notice message={describe(failure)} />
    </Section>
  );
}
