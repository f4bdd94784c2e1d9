import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {calculatePoints} from '../../../../domain/scoring';
import {MAX_FIXED_FONT_SCALE} from '../../fontScale';
import {useLiveGame} from '../../hooks/useLiveGame';
import CountdownRing from './CountdownRing';

const STATUS_STYLES = {
  open: {icon: 'lightning-bolt-outline', color: 'gameAccent'},
  watching: {icon: 'eye-outline', color: 'onGameVariant'},
  closed: {icon: 'lock-outline', color: 'onGame'},
  sending: {icon: 'clock-outline', color: 'onGame'},
  accepted: {icon: 'check-circle', color: 'gameSuccess'},
  duplicate: {icon: 'cellphone-link', color: 'onGame'},
  late: {icon: 'timer-off-outline', color: 'onGame'},
};

const Status = ({icon, color, label, style, ...props}) => (
  <View style={[styles.status, style]} {...props}>
    <Icon name={icon} size={18} color={color} />
    <Text
      variant="labelMedium"
      color={color}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={styles.label}>
      {label}
    </Text>
  </View>
);

/** The countdown, between the number of answers and the state of this player's own. */
const CountdownRow = ({secondsLeft, isOpen, ringSize}) => {
  const {t} = useTranslation();
  const {game, view, player, answer} = useLiveGame();
  const {timeLimitSec} = view.question;
  const openStatus = player ? 'open' : 'watching';
  const status = answer?.status ?? (isOpen ? openStatus : 'closed');
  const points = calculatePoints({isCorrect: true, secondsLeft, timeLimitSec});

  return (
    <View style={styles.row}>
      <Status
        icon="account-check-outline"
        color="onGameVariant"
        label={t('games.question.answerCount', {
          count: view.answerCount,
          total: view.playerCount,
        })}
      />
      <CountdownRing
        secondsLeft={secondsLeft}
        deadlineMs={game.deadlineMs}
        timeLimitSec={timeLimitSec}
        size={ringSize}
      />
      <Status
        {...STATUS_STYLES[status]}
        aria-live={status === 'open' ? 'off' : 'polite'}
        label={t(`games.question.status.${status}`, {points})}
        style={styles.trailingStatus}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  trailingStatus: {justifyContent: 'flex-end'},
  label: {flexShrink: 1},
});

export default CountdownRow;
