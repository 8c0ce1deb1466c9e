// A row of FeeMonth is a due: either a month's fee or a named charge.

export const IS_MONTHLY_FEE = 'place = 0';
