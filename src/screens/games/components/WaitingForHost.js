import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {MAX_FIXED_FONT_SCALE} from '../fontScale';
import {useLiveGame} from '../hooks/useLiveGame';

/** What a player sees where the host has a button. */
const WaitingForHost = () => {
  const {t} = useTranslation();
  const {game} = useLiveGame();
  const getMemberFirstName = useMemberFirstNames();
  return (
    <Text
      variant="titleSmall"
      color="onGameVariant"
      isCentered
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={styles.text}>
      {t(`games.waiting.${game.phase}`, {
        name: getMemberFirstName(game.hostId),
      })}
    </Text>
  );
};

const styles = StyleSheet.create({text: {paddingVertical: SPACING.sm}});

export default WaitingForHost;
