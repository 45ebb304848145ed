import { t } from '@lingui/core/macro';
import Crown from 'lucide-react-native/icons/crown';

import { usePremiumStanding } from '../../state/premium/entitlement';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { standingText } from './words';
import { useAppNavigation } from '../routes';

export function PremiumSection() {
  const navigation = useAppNavigation();
  const standing = usePremiumStanding();
  return (
    <Section title={t`Your plan`}>
      <Paper>
        <Row
          testID="premium-status"
          icon={Crown}
          title={standing.kind === 'free' ? t`Free` : t`Premium`}
          subtitle={standingText(standing)}
          chevron
          onPress={() => navigation.navigate('Paywall')}
        />
      </Paper>
    </Section>
  );
}
