import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconCircle from '../../../components/IconCircle';
import Text from '../../../components/Text';
import {
  FREE_ACTIVITY_LIMIT,
  FREE_OWNED_ORG_LIMIT,
  FREE_UPCOMING_EVENT_LIMIT,
  PRO_OWNED_ORG_LIMIT,
} from '../../../constants/limits';
import {RADII, SPACING} from '../../../constants/theme';
import {useOrgSummary} from '../../../hooks/useOrgSummary';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const FREE_LIMITS = {
  events: FREE_UPCOMING_EVENT_LIMIT,
  activities: FREE_ACTIVITY_LIMIT,
  orgs: FREE_OWNED_ORG_LIMIT,
};

/**
 * Explains a reached limit of the free plan: `events`, `activities` or `orgs`. `orgId` defaults to the open
 * organisation. Inside a `Sheet`, which has no navigation context, pass `onUpgrade`.
 */
const UpgradePrompt = ({limit, orgId, onUpgrade}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useContext(NavigationContext);
  const isAdmin = useOrgSummary(orgId)?.role === 'admin';

  return (
    <View testID="upgrade-prompt" style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon="infinity" tone="brand" size={44} />
        <View style={styles.text}>
          <Text variant="titleSmall">
            {t(`billing.prompt.${limit}.title`, {limit: FREE_LIMITS[limit]})}
          </Text>
          <Text variant="bodySmall" color="onSecondaryContainer">
            {t(`billing.prompt.${limit}.body`, {limit: PRO_OWNED_ORG_LIMIT})}
          </Text>
          {!isAdmin && (
            <Text variant="labelMedium">{t('billing.prompt.askAdmin')}</Text>
          )}
        </View>
      </View>
      {isAdmin && (
        <Button
          isCompact
          label={t('billing.upgrade')}
          onPress={onUpgrade ?? (() => navigation.navigate('Upgrade', {orgId}))}
        />
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.secondaryContainer,
    },
    summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    text: {flex: 1, gap: 2},
  });

export default UpgradePrompt;
