import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import SmallPrint from '../../../components/SmallPrint';
import {YEARLY_PRODUCT_ID} from '../../../domain/billing';
import {useClient, useIsOffline} from '../../../hooks/useClient';
import {useFocusRequest} from '../../../hooks/useFocusRequest';
import {formatError} from '../../../i18n/formatters';
import {usePurchase} from '../hooks/usePurchase';
import PlanLayout from './PlanLayout';
import ProductSelector from './ProductSelector';

const NOTICE_PROPS_BY_STATE = {
  offline: {tone: 'info', icon: 'cloud-off-outline'},
  cancelled: {tone: 'info'},
  pending: {tone: 'warning', icon: 'clock-outline'},
  unconfirmed: {tone: 'warning', icon: 'clock-outline'},
};

/** The Upgrade screen for an admin of a free organisation. */
const PlanOffer = ({org}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const productRequest = useFocusRequest(useClient().billing.loadProducts);
  const purchase = usePurchase(org.id);
  const [chosenId, setChosenId] = useState();
  const products = productRequest.response;
  const productId = chosenId ?? products?.[0].id ?? YEARLY_PRODUCT_ID;
  const loadErrorCode = products ? null : productRequest.errorCode;
  const errorCode = purchase.errorCode ?? loadErrorCode;
  const isUnconfirmed = purchase.outcome === 'unconfirmed';
  const state = isOffline && !isUnconfirmed ? 'offline' : purchase.outcome;

  const getButtonProps = () => {
    const retryProps = {icon: 'refresh', label: t('common.tryAgain')};
    if (isUnconfirmed) {
      return {...retryProps, onPress: purchase.restorePro};
    }
    if (loadErrorCode) {
      return {...retryProps, onPress: productRequest.repeatRequest};
    }
    return {
      label: t('billing.upgrade'),
      isDisabled: !products || isOffline,
      onPress: () => purchase.purchasePro(productId),
    };
  };

  return (
    <PlanLayout
      org={org}
      action={
        <Button
          isCompact
          variant="plain"
          label={t('billing.offer.restore')}
          isDisabled={purchase.isBusy || isOffline}
          onPress={purchase.restorePro}
          style={styles.restoreButton}
        />
      }
      footer={
        <>
          {errorCode && <Notice tone="error" body={formatError(errorCode)} />}
          {!errorCode && state && (
            <Notice
              {...NOTICE_PROPS_BY_STATE[state]}
              body={t(`billing.state.${state}`)}
            />
          )}
          {!loadErrorCode && !isUnconfirmed && (
            <ProductSelector
              products={products}
              selectedId={productId}
              onSelect={setChosenId}
            />
          )}
          <Button isLoading={purchase.isBusy} {...getButtonProps()} />
          <SmallPrint text={t(`billing.products.${productId}.renewal`)} />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({restoreButton: {paddingRight: 0}});

export default PlanOffer;
