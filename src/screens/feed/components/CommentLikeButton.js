import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {useCanWrite} from '../../../hooks/useOrg';

const CommentLikeButton = ({group: {emoji, count, isOwn}, onToggle}) => {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  const color = isOwn ? 'primary' : 'onSurfaceVariant';

  return (
    <Touchable
      role="checkbox"
      feedback="opacity"
      aria-checked={isOwn}
      aria-label={t('feed.reactions.like', {count})}
      disabled={!canWrite}
      onPress={() => onToggle(emoji)}
      style={styles.button}>
      <Icon name={isOwn ? 'heart' : 'heart-outline'} size={18} color={color} />
      {count > 0 && (
        <Text variant="labelSmall" color={color}>
          {count}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: SPACING.xs,
  },
});

export default CommentLikeButton;
