import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {useStore} from 'zustand';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import FeatureRow from '../../components/FeatureRow';
import GradientFill from '../../components/GradientFill';
import Illustration from '../../components/Illustration';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SmallPrint from '../../components/SmallPrint';
import Text from '../../components/Text';
import {BRAND_COLORS, DARK_THEME, SPACING} from '../../constants/theme';
import {getErrorCode} from '../../domain/appError';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient} from '../../hooks/useClient';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {formatError} from '../../i18n/formatters';
import WelcomeArtwork from './components/WelcomeArtwork';

// Below this width, the large headline would wrap onto a third line.
const MIN_WIDTH_FOR_LARGE_HEADLINE = 360;

const FEATURES = [
  {name: 'private', icon: 'lock-outline', tone: 'primary'},
  {name: 'drive', icon: 'folder-outline', tone: 'indigo'},
  {name: 'together', icon: 'party-popper', tone: 'teal'},
];

/** Dark in both themes, like its artwork. */
const WelcomeScreen = () => {
  const {t} = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_HEADLINE;
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const {session} = useClient();
  const endReason = useStore(session.store, state => state.endReason);
  const [ageConfirmed, setAgeConfirmed] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  // Closing the browser is the user's choice, not a failure.
  const hasFailed = errorCode !== null && errorCode !== 'access_denied';
  const [signIn, isSigningIn] = useAsyncAction(
    () => {
      setErrorCode(null);
      return session.signIn({ageConfirmed});
    },
    {onError: error => setErrorCode(getErrorCode(error))},
  );
  const noticeProps = hasFailed
    ? {tone: 'error', body: formatError(errorCode)}
    : endReason && {
        title: t(`onboarding.welcome.${endReason}.title`),
        body: t(`onboarding.welcome.${endReason}.body`),
      };

  return (
    <ThemeProvider theme={DARK_THEME}>
      <Screen
        isScrollable
        // Large text shrinks the artwork, whose margin then no longer clears the status bar.
        edges={isLargeText ? ['top', 'bottom'] : ['bottom']}
        background={<GradientFill colors={BRAND_COLORS.welcomeGradient} />}
        contentStyle={styles.content}
        footer={
          <View style={styles.footer}>
            <Checkbox
              label={t('onboarding.welcome.ageConfirmation')}
              isChecked={ageConfirmed}
              onChange={setAgeConfirmed}
            />
            <Button
              variant="white"
              icon="google"
              leading={
                ageConfirmed ? (
                  <Illustration name="google" width={22} height={22} />
                ) : undefined
              }
              label={t('onboarding.welcome.signIn')}
              isDisabled={!ageConfirmed}
              isLoading={isSigningIn}
              onPress={signIn}
              style={styles.signInButton}
            />
            <SmallPrint text={t('onboarding.welcome.agreement')} />
          </View>
        }>
        <WelcomeArtwork />
        <View style={styles.titles}>
          <Text variant="titleLarge" color="primary">
            {t('common.appName')}
          </Text>
          <Text
            role="heading"
            variant={
              isNarrow || isShortScreen ? 'headlineLarge' : 'displaySmall'
            }>
            {t('onboarding.welcome.headline')}
          </Text>
        </View>
        {noticeProps ? (
          <Notice {...noticeProps} />
        ) : (
          <View style={styles.features}>
            {FEATURES.map(({name, icon, tone}) => (
              <FeatureRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`onboarding.welcome.${name}.title`)}
                body={
                  isShortScreen
                    ? undefined
                    : t(`onboarding.welcome.${name}.body`)
                }
              />
            ))}
          </View>
        )}
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: 0,
  },
  titles: {gap: SPACING.xs},
  signInButton: {marginBottom: SPACING.xs},
  features: {gap: SPACING.md},
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.sm},
});

export default WelcomeScreen;
