import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ListGroup from '../../../components/ListGroup';
import MediaMosaic from '../../../components/MediaMosaic';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useMember} from '../../../hooks/useMembers';
import {formatDate} from '../../../i18n/formatters';

/** A post, comment or gallery item. Links are plain text, because reported ones may be harmful. */
const ContentPreview = ({record, title, numberOfLines}) => {
  const navigation = useNavigation();
  const {name} = useMember(record.authorId);
  const {body, pollOptions = []} = record.data;
  const items = [record.data.media ?? []].flat();

  return (
    <ListGroup title={title}>
      <View style={styles.content}>
        <View style={styles.author}>
          <MemberAvatar userId={record.authorId} size={36} />
          <View style={styles.authorTexts}>
            <Text variant="titleSmall">{name}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {formatDate(record.createdAt)}
            </Text>
          </View>
        </View>
        {Boolean(body) && (
          <Text numberOfLines={numberOfLines}>
            {[body, ...pollOptions].join('\n• ')}
          </Text>
        )}
        {items.length > 0 && (
          <MediaMosaic
            items={items}
            onPressItem={initialIndex =>
              navigation.navigate('MediaViewer', {items, initialIndex})
            }
          />
        )}
      </View>
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: 14},
  author: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  authorTexts: {flex: 1},
});

export default ContentPreview;
