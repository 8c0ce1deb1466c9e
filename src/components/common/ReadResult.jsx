// Shows the result of `useRead`, or that it is on its way, or why it failed.
import { refreshScreens } from '@/state/database.js';
import { useLocale } from '@/state/useLocale.js';
import {
  AppButton,
  EmptyMessage,
  LoadingIndicator,
  PageFrame,
  VirtualList,
  goBack,
} from '@/ui/index.js';

/** `children` is a function of the data. */
export function ReadResult({ result: { data, error }, children }) {
  if (error) return <ReadFailure error={error} />;
  return data === undefined ? <LoadingIndicator /> : children(data);
}

/** A VirtualList of a read's result, or of `itemsOf` it. Its header is on show all the while. */
export function ReadList({ result, itemsOf = (data) => data, empty, ...list }) {
  return (
    <VirtualList
      items={result.data ? itemsOf(result.data) : []}
      empty={<ReadResult result={result}>{() => empty}</ReadResult>}
      more={result.more}
      {...list}
    />
  );
}

/** For a screen that cannot draw its own frame until its record has been read. */
export function ReadPage({ result, title, children }) {
  if (result.data !== undefined) return children(result.data);
  return (
    <PageFrame title={title}>
      <ReadResult result={result} />
    </PageFrame>
  );
}

function ReadFailure({ error }) {
  const { t, errorText } = useLocale();
  const gone = error.code === 'gone';
  return (
    <EmptyMessage
      icon="alert-circle-outline"
      title={gone ? errorText(error) : t('common.readFailed')}
    >
      <AppButton
        kind="outline"
        title={t(gone ? 'common.goBack' : 'common.tryAgain')}
        onPress={gone ? goBack : refreshScreens}
      />
    </EmptyMessage>
  );
}
