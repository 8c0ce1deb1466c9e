// Who teaches a class, for its page. It draws nothing for a class with no teacher.
import { readClassTeachers } from '@/data/teachers/teachers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { ListGroup, ListItem } from '@/ui/index.js';
import { goToTeacher } from './TeacherListItem.jsx';

export function ClassTeachers({ classId }) {
  const { t } = useLocale();
  const { data: teachers = [] } = useRead(readClassTeachers, classId);
  if (teachers.length === 0) return null;
  return (
    <ListGroup>
      {teachers.map(({ id, name }) => (
        <ListItem
          key={id}
          icon="easel-outline"
          title={name}
          label={`${t('teachers.one')}: ${name}`}
          onPress={() => goToTeacher(id)}
        />
      ))}
    </ListGroup>
  );
}
