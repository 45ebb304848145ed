import Share2 from 'lucide-react-native/icons/share-2';

import { IconButton } from '../../ui/IconButton';
import { useShareText, type Report } from './useShare';

interface Props {
  label: string;
  report: Report<string>;
  disabled?: boolean;
  testID: string;
}

export function ShareButton({ report, ...button }: Props) {
  return <IconButton {...button} icon={Share2} onPress={useShareText(report)} />;
}
