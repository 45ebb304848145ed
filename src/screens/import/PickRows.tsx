import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, useState } from 'react';

import { Chips } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';
import { Row, RuledBox } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { LongPaper } from './LongPaper';

interface Props<Value extends string> {
  rows: readonly { key: string; title: string; subtitle: string; value: Value }[];
  names: Record<Value, string>;
  options?: readonly Value[];
  onPick: (key: string, value: Value) => void;
  testID: string;
}

/** Rows that each show what was made of them, and unfold into the other choices. */
export function PickRows<Value extends string>({
  rows,
  names,
  options,
  onPick,
  testID,
}: Props<Value>) {
  const [unfolded, setUnfolded] = useState<string | null>(null);
  const choices = (options ?? (Object.keys(names) as Value[])).map((value) => ({
    value,
    label: names[value],
  }));
  return (
    <LongPaper items={rows} first={12}>
      {({ key, title, subtitle, value }, place) => (
        <Fragment key={key}>
          <Row
            title={title}
            subtitle={subtitle}
            aria-expanded={unfolded === key}
            trailing={
              <>
                <Tag label={names[value]} tone={value === 'ignore' ? 'muted' : 'primary'} />
                <Icon icon={ChevronDown} tone="muted" size={18} />
              </>
            }
            testID={`${testID}-${place}`}
            onPress={() => setUnfolded(unfolded === key ? null : key)}
          />
          {unfolded === key && (
            <RuledBox>
              <Chips
                label={title}
                options={choices}
                value={value}
                testIDPrefix={testID}
                onChange={(picked) => {
                  setUnfolded(null);
                  onPick(key, picked);
                }}
              />
            </RuledBox>
          )}
        </Fragment>
      )}
    </LongPaper>
  );
}
