import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import {useIsLargeText} from '../hooks/useIsLargeText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';
import Touchable from './Touchable';

/**
 * `leading` replaces the icon circle. `value`, `tag` and `trailing` precede the chevron. Large text omits the
 * icon circle, and moves `value` and `tag` under the title.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleLineCount,
  value,
  tag,
  trailing,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !isDestructive,
  style,
  ...props
}) => {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text
      variant="bodySmall"
      color="onSurfaceVariant"
      style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading ??
        (icon && !isLargeText && (
          <IconCircle icon={icon} tone={isDestructive ? 'error' : tone} />
        ))}
      <View style={styles.titles}>
        <Text
          variant="titleSmall"
          color={isDestructive ? 'error' : 'onSurface'}
          style={styles.text}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={subtitleLineCount}
            style={styles.text}>
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
        {isLargeText && tag && <View style={styles.stackedTag}>{tag}</View>}
      </View>
      {!isLargeText && valueText}
      {!isLargeText && tag}
      {trailing}
      {hasChevron && (
        <Icon
          name="chevron-right"
          size={20}
          color="onSurfaceVariant"
          style={styles.chevron}
        />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      feedback="opacity"
      onPress={() => onPress()}
      style={[styles.row, style]}
      {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  titles: {flex: 1, paddingVertical: 3},
  // A right-to-left name stays beside its avatar.
  text: {textAlign: 'left'},
  value: {maxWidth: '45%', textAlign: 'right'},
  stackedTag: {alignItems: 'flex-start'},
  chevron: {marginLeft: -6, marginRight: -2},
});

export default ListRow;
