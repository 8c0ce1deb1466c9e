// The paywall: why it opened, what Pro gives, and the store's three products.
import { useCallback, useEffect, useState } from 'react';
import { tryAndTell, useAttempt } from '@/components/common/actions.js';
import { FREE_STUDENTS } from '@/rules/pro.js';
import { buyPro, fetchProProducts, restorePro } from '@/state/pro.js';
import { useWords } from '@/state/useLocale.js';
import {
  Across,
  Advice,
  Glyph,
  Ink,
  PageFrame,
  PushButton,
  RadioLine,
  Ruled,
  Scrolling,
  Slab,
  Waiting,
} from '@/ui/index.js';
import { PRO_FEATURES } from './paywall.js';
import { storeOutcome, tryForPro } from './purchaseResult.js';

export function ProOffer({ feature }) {
  const { t, ltr } = useWords();
  const [products, setProducts] = useState(null);
  const [productId, setProductId] = useState('yearly');
  const [setback, setSetback] = useState(null);

  const loadProducts = useCallback(
    () =>
      tryAndTell(async () => {
        const { answer, failure } = await storeOutcome(fetchProProducts());
        setProducts(answer);
        setSetback(failure);
      }),
    [],
  );
  useEffect(() => void loadProducts(), [loadProducts]);

  function loadAgain() {
    setSetback(null);
    loadProducts();
  }

  const [askStore, busy] = useAttempt(async (request) => {
    setSetback(null);
    setSetback(await tryForPro(request()));
  });

  const footer = (
    <>
      {setback ? (
        <Advice tone={setback === 'unavailable' ? 'info' : 'bad'}>
          {t(`pro.setbacks.${setback}`)}
        </Advice>
      ) : null}
      {products ? (
        <PushButton
          kind="gold"
          title={t('pro.purchase')}
          busy={busy}
          onPress={() => askStore(() => buyPro(productId))}
        />
      ) : null}
      {!products && setback && setback !== 'unavailable' ? (
        <PushButton title={t('common.tryAgain')} onPress={loadAgain} />
      ) : null}
      {setback !== 'unavailable' && (
        <PushButton
          kind="quiet"
          title={t('pro.restore')}
          disabled={busy}
          onPress={() => askStore(restorePro)}
        />
      )}
    </>
  );
  return (
    <PageFrame title={t('pro.title')} footer={footer}>
      <Scrolling>
        {Object.hasOwn(PRO_FEATURES, feature) && (
          <Ink kind="heading">{t(`pro.why.${feature}`, { most: FREE_STUDENTS })}</Ink>
        )}
        <Slab today>
          {Object.entries(PRO_FEATURES).map(([name, icon]) => (
            <Across key={name} gap="md">
              <Glyph name={icon} tone="brand" />
              <Ink grow kind={name === feature ? 'strong' : 'body'}>
                {t(`pro.gives.${name}`)}
              </Ink>
            </Across>
          ))}
        </Slab>
        {!products && !setback && <Waiting />}
        {products ? (
          <Ruled role="radiogroup" aria-label={t('pro.plans')}>
            {products.map(({ id, price }) => (
              <RadioLine
                key={id}
                chosen={id === productId}
                title={t(`pro.products.${id}`)}
                detail={t(`pro.terms.${id}`)}
                trail={<Ink kind="strong">{ltr(price)}</Ink>}
                onPress={() => setProductId(id)}
              />
            ))}
          </Ruled>
        ) : null}
      </Scrolling>
    </PageFrame>
  );
}
