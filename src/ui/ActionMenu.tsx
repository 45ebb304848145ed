import { t } from '@lingui/core/macro';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';

import type { Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Paper } from './Paper';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface MenuItem {
  label: string;
  hint?: string;
  icon: Glyph;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

interface Props {
  title: string;
  /** False and null are skipped, so that an item can be written as `canUndo && { … }`. */
  items: readonly (MenuItem | false | null | undefined)[];
}

/** A sheet of actions, which closes as one is chosen. */
function ActionMenu({
  title,
  items,
  visible,
  onClose,
}: Props & { visible?: boolean; onClose: () => void }) {
  return (
    <Sheet title={title} visible={visible} onClose={onClose}>
      <Paper>
        {items.map(
          (item) =>
            item && (
              <Row
                key={item.label}
                title={item.label}
                titleTone={item.destructive ? 'loss' : undefined}
                subtitle={item.hint}
                icon={item.icon}
                disabled={item.disabled}
                testID={item.testID}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </Paper>
    </Sheet>
  );
}

/** An icon button with its own menu. */
export function MenuButton({
  label = t`More actions`,
  icon = EllipsisVertical,
  testID = 'menu',
  ...menu
}: Props & { label?: string; icon?: Glyph; testID?: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} testID={testID} onPress={() => setOpen(true)} />
      {open && <ActionMenu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
