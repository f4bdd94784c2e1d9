import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import IconCircle from '../../../components/IconCircle';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import {RADII, SPACING} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {findRule} from '../../../stores/notifications/entries';
import {useEntryText} from '../hooks/useEntryText';

/** Who did what. `backgroundRole` is the theme role of what is behind it. */
const EntrySummary = ({entry, caption, backgroundRole}) => {
  const backgroundColor = useTheme().colors[backgroundRole];
  const text = useEntryText(entry);
  const titleLineCount = useIsLargeText() ? 5 : 3;
  const {icon, tone} = findRule(entry);

  return (
    <View style={styles.summary}>
      <View>
        <MemberAvatar userId={entry.actorId} size={44} />
        <View style={[styles.kindBadge, {backgroundColor}]}>
          <IconCircle icon={icon} tone={tone} size={22} />
        </View>
      </View>
      <View style={styles.text}>
        <Text
          variant="titleSmall"
          numberOfLines={titleLineCount}
          style={styles.line}>
          {text}
        </Text>
        {Boolean(entry.preview) && (
          <Text variant="bodySmall" numberOfLines={2} style={styles.line}>
            {entry.preview}
          </Text>
        )}
        {Boolean(caption) && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.lg,
  },
  kindBadge: {
    position: 'absolute',
    right: -8,
    bottom: -8,
    padding: 2,
    borderRadius: RADII.pill,
  },
  text: {flex: 1, alignSelf: 'center', gap: 2},
  // Right-to-left text stays beside the avatar.
  line: {textAlign: 'left'},
});

export default EntrySummary;
