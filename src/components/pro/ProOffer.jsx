// The paywall: why it opened, what Pro gives, and the app store's three products.
import { useCallback, useEffect, useState } from 'react';
import { runAction, useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { FREE_STUDENTS } from '@/rules/pro.js';
import { buyPro, fetchProProducts, restorePro, usePurchaseUnderWay } from '@/state/pro.js';
import {
  AppButton,
  AppIcon,
  AppText,
  HStack,
  ListGroup,
  LoadingIndicator,
  Notice,
  PageFrame,
  RadioItem,
  ScrollBody,
  Surface,
} from '@/ui/index.js';
import { PRO_FEATURES } from './paywall.js';
import { purchaseResult, tryForPro } from './purchaseResult.js';

export function ProOffer({ feature }) {
  const { t, ltr } = useLocale();
  const [products, setProducts] = useState(null);
  const buyingId = usePurchaseUnderWay((purchase) => purchase.productId);
  const [productId, setProductId] = useState(buyingId ?? 'yearly');
  const [purchaseError, setPurchaseError] = useState(null);

  const loadProducts = useCallback(
    () =>
      runAction(async () => {
        const { answer, failure } = await purchaseResult(fetchProProducts());
        setProducts(answer);
        setPurchaseError(failure);
      }),
    [],
  );
  useEffect(() => void loadProducts(), [loadProducts]);

  function loadAgain() {
    setPurchaseError(null);
    loadProducts();
  }

  const [askStore, busy] = useAction(async (request) => {
    setPurchaseError(null);
    setPurchaseError(await tryForPro(request()));
  });

  const footer = (
    <>
      {purchaseError ? (
        <Notice tone={purchaseError === 'unavailable' ? 'info' : 'bad'}>
          {t(`pro.errors.${purchaseError}`)}
        </Notice>
      ) : null}
      {products ? (
        <AppButton
          kind="gold"
          title={t(buyingId ? 'pro.waiting' : 'pro.purchase')}
          busy={busy || buyingId !== null}
          onPress={() => askStore(() => buyPro(productId))}
        />
      ) : null}
      {!products && purchaseError && purchaseError !== 'unavailable' ? (
        <AppButton title={t('common.tryAgain')} onPress={loadAgain} />
      ) : null}
      {purchaseError !== 'unavailable' && (
        <AppButton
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
      <ScrollBody>
        {Object.hasOwn(PRO_FEATURES, feature) && (
          <AppText kind="heading">{t(`pro.why.${feature}`, { most: FREE_STUDENTS })}</AppText>
        )}
        <Surface today>
          {Object.entries(PRO_FEATURES).map(([name, icon]) => (
            <HStack key={name} gap="md">
              <AppIcon name={icon} tone="brand" />
              <AppText grow kind={name === feature ? 'strong' : 'body'}>
                {t(`pro.gives.${name}`)}
              </AppText>
            </HStack>
          ))}
        </Surface>
        {!products && !purchaseError && <LoadingIndicator />}
        {products ? (
          <ListGroup role="radiogroup" aria-label={t('pro.plans')}>
            {products.map(({ id, price }) => (
              <RadioItem
                key={id}
                chosen={id === productId}
                disabled={buyingId !== null && id !== buyingId}
                title={t(`pro.products.${id}`)}
                detail={t(`pro.terms.${id}`)}
                trail={<AppText kind="strong">{ltr(price)}</AppText>}
                onPress={() => setProductId(id)}
              />
            ))}
          </ListGroup>
        ) : null}
      </ScrollBody>
    </PageFrame>
  );
}
