// What a change will do to several students, with those it affects alike on one line.
import { useLocale } from '@/i18n/useLocale.js';
import { groupBy } from '@/lib/lists.js';
import { ListGroup, ListItem } from '@/ui/index.js';

export function EffectList({ students, describe }) {
  const { list } = useLocale();
  return (
    <ListGroup>
      {[...groupBy(students, describe)].map(([effect, alike]) => (
        <ListItem key={effect} title={effect} detail={list(alike.map(({ name }) => name))} />
      ))}
    </ListGroup>
  );
}
