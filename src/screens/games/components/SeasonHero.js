import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AvatarStack from '../../../components/AvatarStack';
import FoldedCorner from '../../../components/FoldedCorner';
import Illustration from '../../../components/Illustration';
import Text from '../../../components/Text';
import {BRAND_COLORS, GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';

/** `leaderIds` are the users with rank 1. */
const SeasonHero = ({leaderIds}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const getMemberFirstName = useMemberFirstNames();
  const isShortScreen = useIsShortScreen();
  const isOwnLead = leaderIds.length === 1 && leaderIds[0] === userId;

  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.leaders}>
        <Illustration
          name="podium-crown"
          width={42}
          height={30}
          style={styles.crown}
        />
        {!isShortScreen && (
          <AvatarStack userIds={leaderIds} size={64} borderColor="gameAccent" />
        )}
      </View>
      <Text role="heading" variant="titleLarge" color="onGame" isCentered>
        {isOwnLead
          ? t('games.season.ownLead')
          : t('games.season.leader', {
              count: leaderIds.length,
              name: getMemberFirstName(leaderIds[0]),
            })}
      </Text>
      <Text variant="bodySmall" color="onGameVariant" isCentered>
        {t('games.season.rules')}
      </Text>
      <FoldedCorner />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    gap: SPACING.xs,
    marginHorizontal: GUTTER,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: BRAND_COLORS.violet,
  },
  leaders: {alignItems: 'center', marginBottom: SPACING.xs},
  crown: {
    marginBottom: -2,
    marginLeft: SPACING.sm,
    transform: [{rotate: '8deg'}],
  },
});

export default SeasonHero;
