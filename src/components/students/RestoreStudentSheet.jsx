// Brings a leaver back, showing what it bills and offering to undo the waivers that leaving made.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { LedgerPreview } from '@/components/fees/LedgerChanges.jsx';
import { restoreStudent } from '@/data/students/leaving.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { usePreview } from '@/state/useRead.js';
import { ListGroup, ListItem } from '@/ui/index.js';

function becomesDue({ before, after }) {
  return !before || before.waived > after.waived;
}

export function RestoreStudentSheet({ student }) {
  const { t, list, dueName } = useLocale();
  const [undoWaivers, setUndoWaivers] = useState(false);
  const preview = usePreview(restoreStudent, student.id, { undoWaivers });
  const waived = preview.data?.result ?? [];
  return (
    <FormSheet
      title={t('leaving.restoreTitle')}
      detail={student.name}
      save={() => runWrite(restoreStudent, student.id, { undoWaivers })}
      button={{ title: t('leaving.confirmRestore'), disabled: !preview.ready }}
      done={t('leaving.restored')}
    >
      {() => (
        <>
          {waived.length > 0 && (
            <ListGroup>
              <ListItem
                title={t('leaving.undoWaivers')}
                detail={list(waived.map(dueName))}
                ticked={undoWaivers}
                onPress={() => setUndoWaivers(!undoWaivers)}
              />
            </ListGroup>
          )}
          <LedgerPreview
            result={preview}
            lead={({ dues }) => !dues.some(becomesDue) && t('leaving.billsNothing')}
          />
        </>
      )}
    </FormSheet>
  );
}
