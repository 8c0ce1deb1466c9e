// A student's row in a list of parents to tell. The father and the class are never cut short.
import { useLocale } from '@/i18n/useLocale.js';
import { ListItem } from '@/ui/index.js';

/** `note` is a further line. The rest is ListItem's. */
export function ParentListItem({ student, note, ...row }) {
  const { joinDetails } = useLocale();
  const lines = [joinDetails(student.fatherName, ...student.classNames), note];
  return <ListItem title={student.name} detail={lines.filter(Boolean).join('\n')} {...row} />;
}
