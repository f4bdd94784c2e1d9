import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {joinDetails} from '../../../../i18n/formatters';
import {useLiveGame} from '../../hooks/useLiveGame';

const MAX_LARGE_TITLE_LENGTH = 24;

const LobbyHeading = () => {
  const {t} = useTranslation();
  const {title, playerCount, questionCount, timeLimitSec} = useLiveGame().view;
  const isLarge = !useIsShortScreen() && title.length <= MAX_LARGE_TITLE_LENGTH;
  const details = joinDetails(
    t('games.playerCount', {count: playerCount}),
    t('games.questionCount', {count: questionCount}),
    timeLimitSec && t('games.lobby.timeLimit', {count: timeLimitSec}),
  );
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={isLarge ? 'displaySmall' : 'headlineMedium'}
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
