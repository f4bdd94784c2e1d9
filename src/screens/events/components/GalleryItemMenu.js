import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '../../../components/IconButton';
import {useCanManage} from '../../../hooks/useCanManage';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {deleteOrDiscardRecord} from '../../../stores/records/actions';

const GalleryItemMenu = ({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const org = useOrg();
  const {showActionSheet} = useOverlays();
  const canDelete = useCanManage(item);

  const [deleteItem] = useConfirmedAction(() => ({
    title: t(`events.gallery.deleteTitle.${item.data.media.kind}`),
    body: t('events.gallery.deleteBody'),
    confirmLabel: t('common.delete'),
    onConfirm: () => deleteOrDiscardRecord(org, item.id),
  }));

  const actions = [
    item.authorId !== org.userId && {
      icon: 'flag-outline',
      label: t('events.gallery.report'),
      isDestructive: true,
      onPress: () => navigation.navigate('ReportContent', {recordId: item.id}),
    },
    canDelete && {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: deleteItem,
    },
  ];

  return (
    actions.some(Boolean) && (
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        onPress={() => showActionSheet({actions})}
      />
    )
  );
};

export default GalleryItemMenu;
