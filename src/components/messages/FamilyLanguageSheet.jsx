// Chooses the language in which one family gets its messages.
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { readFamilyLanguage, updateFamilyLanguage } from '@/data/messages/familyLanguage.js';
import { useLocale } from '@/i18n/useLocale.js';
import { MESSAGE_LANGUAGES } from '@/rules/templates.js';
import { runWrite } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { ListGroup, RadioItem, SheetFrame, closeSheet, showSnackbar } from '@/ui/index.js';
import { useMessageLanguage } from './InLanguage.jsx';

export function FamilyLanguageSheet({ student }) {
  const { t } = useLocale();
  const title = t('templates.language');
  const usual = t(`templates.languages.${useMessageLanguage()}`);
  const [choose] = useAction(async (language) => {
    await runWrite(updateFamilyLanguage, student.id, language);
    closeSheet();
    showSnackbar(t('common.saved'));
  });
  return (
    <ReadSheet result={useRead(readFamilyLanguage, student.id)} title={title}>
      {(chosen) => (
        <SheetFrame title={title} detail={student.name}>
          <ListGroup role="radiogroup" aria-label={title}>
            {[null, ...MESSAGE_LANGUAGES].map((language) => (
              <RadioItem
                key={language}
                title={
                  language
                    ? t(`templates.languages.${language}`)
                    : t('templates.likeOthers', { language: usual })
                }
                chosen={language === chosen}
                onPress={() => choose(language)}
              />
            ))}
          </ListGroup>
        </SheetFrame>
      )}
    </ReadSheet>
  );
}
