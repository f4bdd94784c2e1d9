import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../constants/theme';
import {useRecords} from '../../../hooks/useRecords';

const CommentCountButton = ({postId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useRecords('comment', postId).length;

  return (
    <Touchable
      feedback="opacity"
      aria-label={
        count === 0 ? t('feed.comments.add') : t('feed.comments.count', {count})
      }
      hitSlop={SPACING.md}
      onPress={() =>
        navigation.navigate('PostDetail', {postId, focusesComment: count === 0})
      }
      style={styles.button}>
      <Icon name="comment-outline" size={20} color="onSurfaceVariant" />
      {count > 0 && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {count}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: 6},
});

export default CommentCountButton;
