// Shows the result of `useRead`, or that it is on its way, or why it failed.
import { useLocale } from '@/i18n/useLocale.js';
import { Refusal } from '@/rules/refusal.js';
import { refreshScreens } from '@/state/database.js';
import {
  AppButton,
  EmptyMessage,
  LoadingIndicator,
  Notice,
  PageFrame,
  SheetFrame,
  VirtualList,
  closeSheet,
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

/** The same for a sheet, so that nothing in it can be confirmed before its warnings are read. */
export function ReadSheet({ result, title, children }) {
  if (result.data !== undefined) return children(result.data);
  if (!result.error) return <LoadingIndicator />;
  return (
    <SheetFrame title={title}>
      <ReadFailure error={result.error} onGone={closeSheet} />
    </SheetFrame>
  );
}

function ReadFailure({ error, onGone = goBack }) {
  const { t, errorText } = useLocale();
  const gone = error.code === 'gone';
  // A preview is refused for the same reasons as its write.
  if (error instanceof Refusal && !gone) return <Notice tone="warn">{errorText(error)}</Notice>;
  return (
    <EmptyMessage
      icon="alert-circle-outline"
      title={gone ? errorText(error) : t('common.readFailed')}
    >
      <AppButton
        kind="outline"
        title={t(gone ? 'common.goBack' : 'common.tryAgain')}
        onPress={gone ? onGone : refreshScreens}
      />
    </EmptyMessage>
  );
}
