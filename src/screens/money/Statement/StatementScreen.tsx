import { t } from '@lingui/core/macro';
import useLatestCallback from 'use-latest-callback';

import { dayOf } from '../../../domain/days';
import type { DayRange } from '../../../domain/periods';
import type { Subject } from '../../../domain/statement/figures';
import { neighbour, periodFrom } from '../../../domain/statement/period';
import { now } from '../../../state/clock';
import { useFigures, useLines } from '../../../state/queries/statement';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../routes';
import { Missing } from '../../shared/Missing';
import { ShareStatement } from './ShareStatement';
import { StatementBody } from './StatementBody';
import { SubjectMenu, useSubjects } from './SubjectMenu';

const subjectNamed = (of: string): Subject =>
  of === 'book' || of === 'fund' ? { of } : { of: 'player', playerId: of };

export function StatementScreen({ route, navigation }: ScreenProps<'Statement'>) {
  const { of = 'book', ...asked } = route.params ?? {};
  const today = dayOf(now());
  const days = periodFrom(asked, today);
  const request = { subject: subjectNamed(of), days, today };
  const statement = useFigures(request);
  const { items: lines, loadMore } = useLines(request);
  const whose = useSubjects().find((subject) => subject.of === of)?.label;
  const choose = useLatestCallback((period: DayRange) => navigation.setParams(period));
  // From the period asked for, which runs ahead of the one shown, so that quick taps each count.
  const step = useLatestCallback((by: -1 | 1) => choose(neighbour(days, by, today) ?? days));
  const openPlayer = useLatestCallback((id: string) =>
    navigation.push('Statement', { of: id, ...days }),
  );
  if (!whose) return <Missing title={t`Statement`} what="player" />;

  return (
    <Screen
      title={t`Statement`}
      subtitle={whose}
      scroll={false}
      actions={<SubjectMenu onChoose={(chosen) => navigation.setParams({ of: chosen })} />}
      footer={<ShareStatement request={request} />}
    >
      {statement && lines && (statement.subject.playerId ?? statement.subject.of) === of && (
        <StatementBody
          // Each subject's list starts at its top.
          key={of}
          statement={statement}
          today={today}
          {...(of !== 'book' && { lines, onEndReached: loadMore })}
          onStep={step}
          onChoose={choose}
          onOpenPlayer={openPlayer}
        />
      )}
    </Screen>
  );
}
