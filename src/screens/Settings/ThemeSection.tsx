import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { setTheme } from '../../actions/settings';
import { useSettings } from '../../state/settings';
import { useAction } from '../../state/useAction';
import { Segmented } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { useRefusalText } from '../shared/refusalText';

const THEMES = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function ThemeSection() {
  const settings = useSettings();
  const { run, failure } = useAction(setTheme);
  const describe = useRefusalText();
  return (
    <Section title="Theme">
      <Segmented
        label="Theme"
        options={THEMES}
        value={settings.theme}
        onChange={(theme) => run({ theme })}
        testIDPrefix="theme"
      />
      <Notice message={describe(failure)} />
    </Section>
  );
}
