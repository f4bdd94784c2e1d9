import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/** One row, so that the text stays visible above the keyboard on a small phone. */
const MentionSuggestions = ({members, onSelect}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {members.map(member => (
        <Touchable
          key={member.userId}
          aria-label={t('feed.mention', {name: member.name})}
          onPress={() => onSelect(member)}
          style={styles.suggestion}>
          <MemberAvatar userId={member.userId} size={32} />
          <View style={styles.titles}>
            <Text variant="labelMedium" numberOfLines={1}>
              {member.name}
            </Text>
            {member.teamNames.length > 0 && (
              <Text
                variant="labelSmall"
                color="onSurfaceVariant"
                numberOfLines={1}>
                {member.teamNames[0]}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {flexGrow: 0, marginHorizontal: -GUTTER},
    content: {gap: SPACING.sm, paddingHorizontal: GUTTER},
    suggestion: {
      maxWidth: 280,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.xs,
      paddingLeft: 6,
      paddingRight: SPACING.lg,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    titles: {flexShrink: 1},
  });

export default MentionSuggestions;
