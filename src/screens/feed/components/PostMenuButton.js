import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import IconButton from '../../../components/IconButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsAdmin, useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useContentActions} from '../hooks/useContentActions';

const PostMenuButton = ({post, onDeleted}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {feed} = useOrg();
  const isAdmin = useIsAdmin();
  const {confirmAction, showActionSheet, showSnackbar} = useOverlays();
  const pinnedPostId = useAnnouncement()?.parentId;
  const actions = useContentActions(post, {
    onEdit: () => navigation.navigate('EditPost', {post}),
    onDeleted,
  });

  const confirmChange = change =>
    confirmAction({
      title: t(`feed.announcement.${change}.title`),
      body: t(`feed.announcement.${change}.body`),
      confirmLabel: t(`feed.announcement.${change}.action`),
    });

  const [pinPost] = useAsyncAction(async () => {
    if (!pinnedPostId || (await confirmChange('replace'))) {
      await feed.pinPost(post.id);
      showSnackbar(t('feed.announcement.pinned'));
    }
  });

  const [unpinPost] = useAsyncAction(async () => {
    if (await confirmChange('unpin')) {
      await feed.unpinPost();
    }
  });

  const pinAction =
    pinnedPostId === post.id
      ? {
          icon: 'pin-off-outline',
          label: t('feed.announcement.unpin.action'),
          onPress: unpinPost,
        }
      : {
          icon: 'pin-outline',
          label: t('feed.announcement.pin'),
          onPress: pinPost,
        };

  return (
    actions.length > 0 && (
      <IconButton
        icon="dots-horizontal"
        color="onSurfaceVariant"
        label={t('feed.postOptions')}
        onPress={() =>
          showActionSheet({actions: [isAdmin && pinAction, ...actions]})
        }
        style={styles.button}
      />
    )
  );
};

const styles = StyleSheet.create({
  button: {marginVertical: -2, marginRight: -10},
});

export default PostMenuButton;
