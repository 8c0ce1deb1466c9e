// The two buttons under a receipt or a refund.
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, DeleteButton, HStack } from '@/ui/index.js';

export function CorrectOrDelete({ onCorrect, onDelete }) {
  const { t } = useLocale();
  return (
    <HStack even>
      <AppButton
        kind="outline"
        icon="create-outline"
        title={t('payments.correct')}
        onPress={onCorrect}
      />
      <DeleteButton title={t('common.delete')} onPress={onDelete} />
    </HStack>
  );
}
