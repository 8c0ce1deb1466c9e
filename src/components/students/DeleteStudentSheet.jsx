// Deletes a student for good, once the owner has seen what goes with them and typed a word.
import { useState } from 'react';
import { useAttempt } from '@/components/common/actions.js';
import { readMoneyMoves } from '@/data/fees/ledger.js';
import { eraseStudent } from '@/data/students/students.js';
import { LANGUAGES } from '@/i18n/i18n.js';
import { sumOf } from '@/lib/lists.js';
import { foldText } from '@/rules/text.js';
import { writeBooks } from '@/state/database.js';
import { writeWithPhoto } from '@/state/studentPhotos.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Advice,
  Ink,
  PushButton,
  SheetFrame,
  TextEntry,
  flash,
  leavePage,
  lowerSheet,
  raiseSheet,
} from '@/ui/index.js';
import { LeavingSheet } from './LeavingSheet.jsx';

export function ErasureSheet({ student }) {
  const { t, money, own } = useWords();
  const [typed, setTyped] = useState('');
  const collected = sumOf(useRead(readMoneyMoves, student.id).data ?? [], (move) => move.amount);
  // Either language's word will do: not every phone has an Urdu keyboard.
  const confirmed = LANGUAGES.some(
    (lng) => foldText(typed) === foldText(t('erasure.word', { lng })),
  );

  const [erase, busy] = useAttempt(async () => {
    await writeWithPhoto({ before: student.photoUri }, () => writeBooks(eraseStudent, student.id));
    lowerSheet();
    leavePage();
    flash(t('common.deleted'));
  });

  return (
    <SheetFrame
      title={t('common.deleteNamed', { name: own(student.name) })}
      footer={
        <>
          <PushButton
            kind="danger"
            title={t('erasure.confirm')}
            disabled={!confirmed}
            busy={busy}
            onPress={erase}
          />
          {student.status === 'active' && (
            <PushButton
              kind="outline"
              title={t('erasure.leaveInstead')}
              onPress={() => raiseSheet(LeavingSheet, { students: [student] })}
            />
          )}
        </>
      }
    >
      <Ink>{t('erasure.effect')}</Ink>
      {collected > 0 && (
        <Advice tone="warn">{t('erasure.money', { amount: money(collected) })}</Advice>
      )}
      <TextEntry
        label={t('erasure.type')}
        value={typed}
        onChange={setTyped}
        autoCapitalize="none"
      />
    </SheetFrame>
  );
}
