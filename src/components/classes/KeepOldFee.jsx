// Offered once a class's fee is raised: its present students can stay on what they pay now.
import { useWatch } from 'react-hook-form';
import { EffectList } from '@/components/common/EffectList.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { useFormField } from '@/components/common/formFields.jsx';
import { updateClassGroup } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { feeRises } from '@/rules/classes.js';
import { tryParse } from '@/rules/inputs.js';
import { parseAmount } from '@/rules/money.js';
import { usePreview } from '@/state/useRead.js';
import { ListGroup, ListItem } from '@/ui/index.js';

export function KeepOldFee({ form, classGroup }) {
  const { t } = useLocale();
  const [monthlyFee, active] = useWatch({ control: form.control, name: ['monthlyFee', 'active'] });
  const [{ value: keepOldFee, onChange }] = useFormField({ form, name: 'keepOldFee' });
  if (!feeRises(classGroup, { active, monthlyFee: tryParse(() => parseAmount(monthlyFee)).value }))
    return null;
  return (
    <>
      <ListGroup>
        <ListItem
          title={t('classes.keepOldFee')}
          detail={t('classes.keepOldFeeHint')}
          ticked={keepOldFee}
          onPress={() => onChange(!keepOldFee)}
        />
      </ListGroup>
      {keepOldFee && (
        <KeptFees classId={classGroup.id} typed={{ monthlyFee, active, keepOldFee }} />
      )}
    </>
  );
}

function KeptFees({ classId, typed }) {
  const { t, money } = useLocale();
  return (
    <ReadResult result={usePreview(updateClassGroup, classId, typed)}>
      {({ kept = [] }) =>
        kept.length > 0 && (
          <EffectList
            students={kept}
            describe={({ fee }) => t('classes.keptAt', { amount: money(fee) })}
          />
        )
      }
    </ReadResult>
  );
}
