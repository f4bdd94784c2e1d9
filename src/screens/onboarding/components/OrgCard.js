import {StyleSheet, View} from 'react-native';
import {ThemeProvider, useTheme} from 'react-native-paper';
import FoldedCorner from '../../../components/FoldedCorner';
import Illustration from '../../../components/Illustration';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {DARK_THEME, RADII, SPACING} from '../../../constants/theme';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import OrgRow, {ORG_AVATAR_SIZE} from './OrgRow';

const useCoverAspectRatio = () => (useIsShortScreen() ? 3 : 2);

export const OrgCardSkeleton = () => {
  const {colors} = useTheme();
  const aspectRatio = useCoverAspectRatio();
  return (
    <Skeleton style={[styles.card, {backgroundColor: colors.surface}]}>
      <SkeletonBlock height="auto" radius={0} style={{aspectRatio}} />
      <View style={[styles.row, styles.skeletonRow]}>
        <SkeletonBlock
          width={ORG_AVATAR_SIZE}
          height={ORG_AVATAR_SIZE}
          radius={RADII.control}
        />
        <View style={styles.skeletonTitles}>
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="35%" />
        </View>
      </View>
    </Skeleton>
  );
};

/** `rowProps` are those of the `OrgRow` below the cover. */
const OrgCard = rowProps => {
  const {teamColors} = useTheme();
  const aspectRatio = useCoverAspectRatio();
  return (
    <View>
      <View style={styles.card}>
        <Illustration
          name="cover-tiles"
          height="auto"
          preserveAspectRatio="xMidYMin slice"
          style={{aspectRatio}}
        />
        <ThemeProvider theme={DARK_THEME}>
          <OrgRow style={styles.row} {...rowProps} />
        </ThemeProvider>
      </View>
      <FoldedCorner flapColor={teamColors.indigo.base} />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: DARK_THEME.colors.surface,
  },
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg},
  skeletonRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  skeletonTitles: {flex: 1, gap: SPACING.sm},
});

export default OrgCard;
