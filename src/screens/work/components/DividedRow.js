import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/**
 * A row on the screen's background, with a divider that starts after `leading`. `children` follow the subtitle,
 * and so does `tag` with large text.
 */
const DividedRow = ({
  leading,
  title,
  subtitle,
  subtitleLineCount,
  tag,
  trailing,
  onPress,
  children,
  ...props
}) => {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          {Boolean(title) && (
            <Text variant="titleSmall" numberOfLines={2}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
          {children}
          {isLargeText && tag}
        </View>
        {!isLargeText && tag}
        {trailing}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      feedback="opacity"
      onPress={() => onPress()}
      style={styles.row}
      {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    body: {
      flex: 1,
      minHeight: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: 10,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
    titles: {flex: 1, alignItems: 'flex-start', gap: 2},
  });

export default DividedRow;
