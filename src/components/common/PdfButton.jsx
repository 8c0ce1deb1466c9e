// A button that shares a document. While it is at work, it alone is redrawn.
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton } from '@/ui/index.js';
import { usePdfButton } from './usePdfButton.js';

/** `pdf`, `which` and `before` are as for `usePdfButton`. The rest is AppButton's. */
export function PdfButton({ pdf, which, before, ...button }) {
  const { t } = useLocale();
  return <AppButton {...usePdfButton(pdf, which, { before })} title={t('pdf.share')} {...button} />;
}
