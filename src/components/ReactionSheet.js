import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import {listQuickEmoji} from '../domain/reactions';
import {useThemedStyles} from '../hooks/useThemedStyles';
import EmojiButton from './EmojiButton';
import EmojiPicker from './EmojiPicker';
import IconButton from './IconButton';
import Sheet from './Sheet';

/**
 * Quick emoji, with the full picker behind +. `children` are `ActionRow`s. `onSelect(emoji)` also runs for
 * `selectedEmoji`, so that the caller can remove it. The caller hides the sheet.
 */
const ReactionSheet = ({
  isVisible,
  selectedEmoji,
  onSelect,
  onDismiss,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);

  const handleDismiss = () => {
    setIsExpanded(false);
    onDismiss();
  };

  return (
    <Sheet isVisible={isVisible} onDismiss={handleDismiss}>
      {isExpanded ? (
        <EmojiPicker selectedEmoji={selectedEmoji} onSelect={onSelect} />
      ) : (
        <>
          <View style={styles.quickRow}>
            {listQuickEmoji(selectedEmoji).map(emoji => (
              <EmojiButton
                key={emoji}
                emoji={emoji}
                isSelected={emoji === selectedEmoji}
                onSelect={onSelect}
                style={styles.quickButton}
              />
            ))}
            <IconButton
              tone="neutral"
              icon="plus"
              label={t('feed.emoji.more')}
              onPress={() => setIsExpanded(true)}
            />
          </View>
          {Boolean(children) && <View style={styles.actions}>{children}</View>}
        </>
      )}
    </Sheet>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    quickRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-evenly',
      marginHorizontal: -18,
    },
    quickButton: {flexGrow: 1, maxWidth: 50},
    actions: {
      marginHorizontal: -SPACING.xl,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
  });

export default ReactionSheet;
