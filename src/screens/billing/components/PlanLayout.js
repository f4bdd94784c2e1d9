import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppBar from '../../../components/AppBar';
import Button from '../../../components/Button';
import GradientFill from '../../../components/GradientFill';
import Illustration from '../../../components/Illustration';
import PageTitle from '../../../components/PageTitle';
import Screen from '../../../components/Screen';
import {SPACING} from '../../../constants/theme';
import {useGoBack} from '../../../hooks/useGoBack';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import PlanTable from './PlanTable';

/** What every state of the Upgrade screen shares. Without `footer` it ends in Done. */
const PlanLayout = ({org, action, footer, children}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {colors, teamColors, dark} = useTheme();
  const topColor = dark
    ? colors.gameBackgroundEnd
    : teamColors.indigo.container;
  const isLargeText = useIsLargeText();
  // With large text, `footer` can be taller than the screen, so it scrolls, above the table.
  const isFooterInline = isLargeText && Boolean(footer);
  const textKey = org?.plan === 'pro' ? 'billing.active' : 'billing.offer';

  return (
    <Screen
      isScrollable
      background={
        <GradientFill
          colors={[topColor, ...Array(3).fill(colors.background)]}
        />
      }
      header={<AppBar isModal>{action}</AppBar>}
      footer={
        !isFooterInline &&
        (footer ?? <Button label={t('common.done')} onPress={goBack} />)
      }
      contentStyle={styles.content}>
      {!isLargeText && (
        <View style={styles.artwork}>
          <Illustration name="upgrade" style={StyleSheet.absoluteFill} />
        </View>
      )}
      <PageTitle
        isCentered
        title={t(`${textKey}.title`)}
        subtitle={
          org &&
          t(`${textKey}.coverage`, {count: org.memberCount, name: org.name})
        }
      />
      {isFooterInline && footer}
      <PlanTable />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingBottom: SPACING.sm},
  // The artwork takes only the height that the rest leaves.
  artwork: {flexGrow: 1, maxHeight: 156},
});

export default PlanLayout;
