import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';

import { usePremium } from '../../../state/premium/entitlement';
import type { StatementRequest } from '../../../state/queries/statement';
import { periodTitle } from '../../../text/statement/figures';
import { Button } from '../../../ui/Button';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Tag } from '../../../ui/Tag';
import { useAppNavigation } from '../../routes';
import { useStatementShare } from './useStatementShare';

const forms = () =>
  [
    { form: 'text', icon: MessageCircle, title: t`Text`, subtitle: t`For a chat`, isFree: true },
    {
      form: 'pdf',
      icon: FileText,
      title: t`PDF`,
      subtitle: t`A4, to print or send`,
      isFree: false,
    },
    {
      form: 'excel',
      icon: FileSpreadsheet,
      title: t`Excel workbook`,
      subtitle: t`Figures and entries`,
      isFree: false,
    },
    {
      form: 'csv',
      icon: Table,
      title: t`Figures as CSV`,
      subtitle: t`From opening to closing`,
      isFree: true,
    },
    {
      form: 'entries',
      icon: List,
      title: t`Entries as CSV`,
      subtitle: t`With the balance after each`,
      isFree: true,
    },
  ] as const;

/** The screen's main button, its sheet of forms, and the progress of a long one. */
export function ShareStatement({ request }: { request: StatementRequest }) {
  const navigation = useAppNavigation();
  const isPremium = usePremium();
  const { shareAs, progress } = useStatementShare(request);
  const [isOpen, setOpen] = useState(false);
  if (progress) return progress;
  return (
    <>
      <Button
        icon={Share2}
        label={t`Share the statement`}
        testID="send-statement"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t`Share the statement`}
          subtitle={periodTitle(request.days)}
          onClose={() => setOpen(false)}
        >
          <Paper>
            {forms().map(({ form, isFree, ...row }) => {
              const isLocked = !isFree && !isPremium;
              return (
                <Row
                  key={form}
                  {...row}
                  trailing={isLocked && <Tag tone="brass" icon={Lock} label={t`Premium`} />}
                  testID={`send-${form}`}
                  onPress={() => {
                    setOpen(false);
                    if (isLocked) navigation.navigate('Paywall');
                    else void shareAs[form]();
                  }}
                />
              );
            })}
          </Paper>
        </Sheet>
      )}
    </>
  );
}
