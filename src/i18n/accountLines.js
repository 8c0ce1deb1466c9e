// Where parents can pay, as it is written in a reminder and on a statement.

/** Gives `{ label, value }` for each account and then for its holder; nothing with no account. */
export function accountLines(academy, { t }) {
  const accounts = [
    { label: academy.walletA, value: academy.walletANumber },
    { label: academy.walletB, value: academy.walletBNumber },
    { label: academy.bankName ?? t('methods.bank'), value: academy.bankNumber },
  ].filter(({ value }) => value);
  if (accounts.length === 0 || !academy.accountName) return accounts;
  return [...accounts, { label: t('accounts.name'), value: academy.accountName }];
}
