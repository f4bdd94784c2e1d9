import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {useMemberFirstNames} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {useLiveGame} from '../../hooks/useLiveGame';

const MIN_STREAK_LENGTH = 2;
const MAX_FACT_COUNT = 3;

/** Facts about the question and this player, under the scoreboard. */
const RoundSummary = () => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const getMemberFirstName = useMemberFirstNames();
  const {view, player} = useLiveGame();
  const {correctCount, fastestUserId} = view;
  const facts = [
    player?.streak >= MIN_STREAK_LENGTH && {
      icon: 'fire',
      label: t('games.reveal.streak', {count: player.streak}),
    },
    fastestUserId && {
      icon: 'lightning-bolt',
      label:
        fastestUserId === userId
          ? t('games.reveal.youWereFastest')
          : t('games.reveal.fastest', {
              name: getMemberFirstName(fastestUserId),
            }),
    },
    {
      icon: 'bullseye-arrow',
      label: t('games.reveal.correctCount', {count: correctCount}),
    },
    player?.score > 0 && {
      icon: 'star',
      label: t('games.reveal.ownScore', {score: player.score}),
    },
  ];

  return (
    <View style={styles.facts}>
      {facts
        .filter(Boolean)
        .slice(0, MAX_FACT_COUNT)
        .map(({icon, label}) => (
          <View key={icon} style={styles.fact}>
            <Icon name={icon} size={18} color="gameAccent" />
            <Text variant="labelMedium" color="onGame" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: {flexShrink: 1},
});

export default RoundSummary;
