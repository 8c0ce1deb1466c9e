// A backup beside what is on the phone now, with the payments that restoring it would lose.
import { StyleSheet } from 'react-native';
import { useWords } from '@/state/useLocale.js';
import { Across, Advice, Down, Hairline, Ink, ListLine, Ruled } from '@/ui/index.js';
import { madeWhen } from './formatBackupTime.js';

const COUNTED = ['students', 'classes', 'payments', 'registers', 'tests', 'expenses'];

export function Comparison({ staged: { outline, manifest }, here, lost, unreadable }) {
  const words = useWords();
  const { t, money } = words;
  return (
    <>
      {lost?.count > 0 && (
        <Advice tone="bad">
          {t('restoring.loses', { count: lost.count, amount: money(lost.total) })}
        </Advice>
      )}
      {here && here.uuid !== outline.uuid ? (
        <Advice tone="warn">{t('restoring.otherAcademy')}</Advice>
      ) : null}
      {unreadable ? <Advice tone="warn">{t('restoring.unreadable')}</Advice> : null}
      <Across even gap="lg">
        <Side
          side="backup"
          outline={outline}
          against={here}
          when={madeWhen(words, manifest.madeAt)}
        />
        {here ? <Side side="here" outline={here} when={t('restoring.now')} /> : null}
      </Across>
      {here ? (
        <Ink kind="secondary">{t(lost.count ? 'restoring.canUndo' : 'restoring.losesNone')}</Ink>
      ) : null}
      {lost?.count > 0 && <LostPayments lost={lost} />}
    </>
  );
}

/** A count below the one it stands `against` is in red. */
function Side({ side, outline, against, when }) {
  const { t } = useWords();
  const heading = t(`restoring.${side}`);
  return (
    <Down gap="xs" style={styles.filling}>
      <Down style={styles.filling}>
        <Ink kind="label" tone="brand">
          {heading}
        </Ink>
        <Ink kind="strong" lines={3}>
          {outline.name}
        </Ink>
        <Ink kind="secondary">{when}</Ink>
      </Down>
      <Hairline />
      {COUNTED.map((what) => {
        const label = t(`restoring.counted.${what}`);
        return (
          <Down
            key={what}
            accessible
            role="group"
            aria-label={`${heading}: ${label} ${outline[what]}`}
          >
            <Across gap="xs" spread>
              <Ink kind="secondary">{label}</Ink>
              <Ink kind="small" tone={outline[what] < against?.[what] ? 'bad' : 'text'}>
                {outline[what]}
              </Ink>
            </Across>
          </Down>
        );
      })}
    </Down>
  );
}

function LostPayments({ lost: { count, newest } }) {
  const { t, money, nearDay, list, dotted } = useWords();
  return (
    <Down gap="xs">
      <Ink kind="label">{t('restoring.lostPayments')}</Ink>
      <Ruled>
        {newest.map(({ receiptNo, names, date, amount }) => (
          <ListLine
            key={receiptNo}
            title={list(names)}
            detail={dotted(t('payment.receipt', { number: receiptNo }), nearDay(date))}
            trail={
              <Ink kind="strong" tone="bad">
                {money(amount)}
              </Ink>
            }
          />
        ))}
      </Ruled>
      {count > newest.length && (
        <Ink kind="secondary">{t('restoring.andEarlier', { payments: count - newest.length })}</Ink>
      )}
    </Down>
  );
}

// The headings take up the slack, so that the two sides' counts stay level.
const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
