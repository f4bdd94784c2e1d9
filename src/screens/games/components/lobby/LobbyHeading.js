import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {joinDetails} from '../../../../i18n/formatters';
import {formatRound} from '../../../../i18n/gameFormatters';
import {useLiveGame} from '../../hooks/useLiveGame';

const MAX_LARGE_TITLE_LENGTH = 24;

const LobbyHeading = () => {
  const {t} = useTranslation();
  const {title, playerCount, questionCount, timeLimitSec} = useLiveGame().view;
  const largeVariant = useIsShortScreen() ? 'headlineMedium' : 'displaySmall';
  const details = joinDetails(
    t('games.playerCount', {count: playerCount}),
    formatRound({questionCount, timeLimitSec}),
  );
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={
          title.length > MAX_LARGE_TITLE_LENGTH ? 'headlineSmall' : largeVariant
        }
        color="onGame"
        isCentered>
        {title}
      </Text>
      <Text variant="titleSmall" color="onGameVariant" isCentered>
        {details}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {gap: SPACING.xs, paddingVertical: SPACING.xs},
});

export default LobbyHeading;
