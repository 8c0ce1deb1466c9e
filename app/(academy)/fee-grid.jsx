// A class's fee sheet for twelve months.
import { useLocalSearchParams } from 'expo-router';
import { FeeGrid } from '@/components/classes/FeeGrid.jsx';
import { PdfButton } from '@/components/common/PdfButton.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { readFeeGrid } from '@/data/classes/feeGrid.js';
import { useLocale } from '@/i18n/useLocale.js';
import { feeGridPdf } from '@/pdf/feeGrid.js';
import { monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { AppText, ArrowStepper, EmptyMessage, GridControls, PageFrame } from '@/ui/index.js';

const FEE_GRID_PDF = { read: readFeeGrid, render: feeGridPdf };

export default function FeeGridScreen() {
  const { t } = useLocale();
  const classId = Number(useLocalSearchParams().classId);
  const [lastMonth, setLastMonth] = useRouteMonth();
  const result = useRead(readFeeGrid, { classId, lastMonth });

  const billed = result.data?.students.some(({ fees }) => fees.some(Boolean));
  return (
    <PageFrame
      title={t('grids.fees')}
      detail={result.data?.classGroup.name}
      footer={billed && <PdfButton pdf={FEE_GRID_PDF} which={{ classId, lastMonth }} />}
    >
      <GridControls>
        <YearStepper value={lastMonth} onChange={setLastMonth} />
      </GridControls>
      <ReadResult result={result}>
        {(grid) =>
          billed ? (
            <FeeGrid grid={grid} />
          ) : (
            <EmptyMessage icon="grid-outline" title={t('grids.noFees')} />
          )
        }
      </ReadResult>
    </PageFrame>
  );
}

/** Its `value` is the last of twelve months. */
function YearStepper({ value, onChange }) {
  const { t, month } = useLocale();
  const latest = monthOf(useToday());
  return (
    <ArrowStepper
      back={{ label: t('grids.earlierYear'), onPress: () => onChange(shiftMonth(value, -12)) }}
      forward={{
        label: t('grids.laterYear'),
        onPress: () => onChange(shiftMonth(value, 12)),
        disabled: value >= latest,
      }}
    >
      <AppText kind="strong" centered>
        {t('calendar.span', { from: month(shiftMonth(value, -11)), to: month(value) })}
      </AppText>
    </ArrowStepper>
  );
}
