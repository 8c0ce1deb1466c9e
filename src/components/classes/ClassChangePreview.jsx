// What a change of classes will do to each student's fee, with the choice of this month too.
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { LedgerChanges } from '@/components/fees/LedgerChanges.jsx';
import { formatFeeChange } from '@/components/students/feeText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { ListGroup, ListItem } from '@/ui/index.js';

/** `preview` is of a write that tracks its changes, and whose `result` is the fees it can reprice. */
export function ClassChangePreview({ preview, thisMonth, onThisMonth }) {
  const locale = useLocale();
  const { t, monthName } = locale;
  const month = monthName(useToday());
  const lead = (student) => formatFeeChange(student, locale) ?? t('move.sameFee');
  return (
    <ReadResult result={preview}>
      {({ students, result }) => (
        <>
          {result.length > 0 && (
            <ListGroup>
              <ListItem
                title={t('reprice.now', { month })}
                ticked={thisMonth}
                onPress={() => onThisMonth(!thisMonth)}
              />
            </ListGroup>
          )}
          <LedgerChanges named students={students} lead={lead} />
        </>
      )}
    </ReadResult>
  );
}
