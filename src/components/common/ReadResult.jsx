// Shows the result of `useRead`, or that it is on its way, or why it failed.
import { readAgain } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { LongList, NothingYet, PageFrame, PushButton, Waiting, leavePage } from '@/ui/index.js';

/** `children` is a function of the data. */
export function WhenRead({ reading: { data, error }, children }) {
  if (error) return <ReadFailure error={error} />;
  return data === undefined ? <Waiting /> : children(data);
}

/** A LongList of a read's result, or of `itemsOf` it. Its header is on show all the while. */
export function ReadList({ reading, itemsOf = (data) => data, empty, ...list }) {
  return (
    <LongList
      items={reading.data ? itemsOf(reading.data) : []}
      empty={<WhenRead reading={reading}>{() => empty}</WhenRead>}
      more={reading.more}
      {...list}
    />
  );
}

/** For a screen that cannot draw its own frame until its record has been read. */
export function PageWhenRead({ reading, title, children }) {
  if (reading.data !== undefined) return children(reading.data);
  return (
    <PageFrame title={title}>
      <WhenRead reading={reading} />
    </PageFrame>
  );
}

function ReadFailure({ error }) {
  const { t, problem } = useWords();
  const gone = error.code === 'gone';
  return (
    <NothingYet icon="alert-circle-outline" title={gone ? problem(error) : t('common.readFailed')}>
      <PushButton
        kind="outline"
        title={t(gone ? 'common.goBack' : 'common.tryAgain')}
        onPress={gone ? leavePage : readAgain}
      />
    </NothingYet>
  );
}
