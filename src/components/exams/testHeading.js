// The header that a test's marks sheet and its ranking share.
import { router } from 'expo-router';

export function testHeading(test, { t, joinDetails, shortDay }) {
  return {
    title: test.title,
    detail: joinDetails(
      test.className,

      t('tests.outOf', { maxMarks: test.maxMarks }),
      test.examName ?? shortDay(test.date),
    ),
    actions: [
      {
        icon: 'create-outline',
        label: t('tests.edit'),
        onPress: () => router.push(`/tests/form?id=${test.id}`),
      },
    ],
  };
}
