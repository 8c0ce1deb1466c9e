// The month that a screen is showing, starting from its link's `month` or else this one.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { monthOf, parseMonth } from '@/rules/days.js';
import { tryParse } from '@/rules/inputs.js';
import { useToday } from '@/state/database.js';

export function useRouteMonth() {
  const { month } = useLocalSearchParams();
  const today = useToday();
  return useState(() => tryParse(() => parseMonth(month)).value ?? monthOf(today));
}
