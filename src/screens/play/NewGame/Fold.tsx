import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

import { Icon, type Glyph } from '../../../ui/Icon';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';

interface Props {
  icon: Glyph;
  title: string;
  /** What the folded fields now say. */
  subtitle?: string;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
  testID: string;
  children: ReactNode;
}

/** Fields that most games leave alone, behind one row. */
export function Fold({ isOpen, onToggle, children, ...row }: Props) {
  return (
    <>
      <Paper>
        <Row
          {...row}
          trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" size={18} />}
          aria-expanded={isOpen}
          onPress={() => onToggle(!isOpen)}
        />
      </Paper>
      {isOpen && children}
    </>
  );
}
