// Where to pay: a row that opens the academy's wallet and bank details.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormText } from '@/components/common/formFields.jsx';
import { updateAccounts } from '@/data/messages/accounts.js';
import { accountLines } from '@/i18n/accountLines.js';
import { useLocale } from '@/i18n/useLocale.js';
import { accountsSchema } from '@/rules/accounts.js';
import { runWrite, useAcademy } from '@/state/database.js';
import { ListItem, openSheet } from '@/ui/index.js';

export function AccountsRow() {
  const locale = useLocale();
  const { t, joinDetails } = locale;
  const academy = useAcademy();
  const names = accountLines({ ...academy, accountName: null }, locale).map(({ label }) => label);
  return (
    <ListItem
      icon="wallet-outline"
      title={t('accounts.title')}
      detail={joinDetails(...names) || t('accounts.hint')}
      onPress={() => openSheet(AccountsSheet)}
    />
  );
}

function AccountsSheet() {
  const { t, isolate } = useLocale();
  const academy = useAcademy();
  const fields = Object.keys(accountsSchema.entries);
  return (
    <FormSheet
      title={t('accounts.title')}
      detail={t('accounts.hint')}
      schema={accountsSchema}
      initial={Object.fromEntries(fields.map((name) => [name, academy[name] ?? '']))}
      save={(typed) => runWrite(updateAccounts, typed)}
    >
      {(form) => (
        <>
          {['walletA', 'walletB'].map((wallet) => (
            <FormText
              key={wallet}
              form={form}
              name={`${wallet}Number`}
              label={t('accounts.walletNumber', { wallet: isolate(academy[wallet]) })}
              autoCapitalize="none"
              digits
            />
          ))}
          <FormText
            form={form}
            name="bankName"
            label={t('accounts.bankName')}
            autoCapitalize="words"
          />
          <FormText
            form={form}
            name="bankNumber"
            label={t('accounts.bankNumber')}
            autoCapitalize="characters"
            digits
          />
          <FormText
            form={form}
            name="accountName"
            label={t('accounts.name')}
            autoCapitalize="words"
          />
        </>
      )}
    </FormSheet>
  );
}
