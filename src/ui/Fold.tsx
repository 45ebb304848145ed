import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

import { Icon, type Glyph } from './Icon';
import { Paper } from './Paper';
import { Row } from './Row';

interface Props {
  icon?: Glyph;
  title: string;
  /** What is folded away, in brief. */
  subtitle?: string;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
  testID: string;
}

/** A row that opens and closes what follows it. */
export function FoldRow({ isOpen, onToggle, ...row }: Props) {
  return (
    <Row
      {...row}
      trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} tone="muted" size={18} />}
      aria-expanded={isOpen}
      onPress={() => onToggle(!isOpen)}
    />
  );
}

/** Fields that most people leave alone, behind one row. */
export function Fold({ children, ...row }: Props & { children: ReactNode }) {
  return (
    <>
      <Paper>
        <FoldRow {...row} />
      </Paper>
      {row.isOpen && children}
    </>
  );
}
