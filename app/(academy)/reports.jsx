// Reports: a month's money, the six-month trend, and each class's fees and attendance.
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { MonthReport } from '@/components/reports/MonthReport.jsx';

export default function ReportsScreen() {
  return (
    <ProOnly feature="reports">
      <MonthReport />
    </ProOnly>
  );
}
