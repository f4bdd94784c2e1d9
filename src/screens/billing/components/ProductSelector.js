import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RadioMark} from '../../../components/RadioRow';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {
  PRO_PRODUCT_IDS,
  YEARLY_PRODUCT_ID,
  countFreeMonths,
} from '../../../domain/billing';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const CARD_HEIGHT = 66;

const ProductCard = ({product, freeMonthCount, isSelected, onPress, style}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const textKey = `billing.products.${product.id}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}>
      <RadioMark isSelected={isSelected} />
      <View style={styles.fill}>
        <Text variant="titleSmall">
          {t(`${textKey}.price`, {price: product.displayPrice})}
        </Text>
        {freeMonthCount > 0 ? (
          <Text variant="bodySmall" color="primary">
            {t('billing.offer.freeMonths', {count: freeMonthCount})}
          </Text>
        ) : (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t(`${textKey}.period`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

/** A skeleton until `products` have loaded. */
const ProductSelector = ({products, selectedId, onSelect}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const cellStyle = useIsLargeText() ? styles.fullWidth : styles.fill;

  if (!products) {
    return (
      <Skeleton style={styles.row}>
        {PRO_PRODUCT_IDS.map(id => (
          <SkeletonBlock
            key={id}
            height={CARD_HEIGHT}
            radius={RADII.card}
            style={cellStyle}
          />
        ))}
      </Skeleton>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('billing.offer.period')}
      style={styles.row}>
      {products.map(product => (
        <ProductCard
          key={product.id}
          product={product}
          freeMonthCount={
            product.id === YEARLY_PRODUCT_ID ? countFreeMonths(products) : 0
          }
          isSelected={product.id === selectedId}
          onPress={() => onSelect(product.id)}
          style={cellStyle}
        />
      ))}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      marginBottom: SPACING.xs,
    },
    fill: {flex: 1},
    fullWidth: {width: '100%'},
    card: {
      minHeight: CARD_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.sm,
      paddingLeft: 10,
      borderWidth: 2,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    selectedCard: {borderColor: colors.primary},
  });

export default ProductSelector;
