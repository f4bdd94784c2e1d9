import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import ListGroup from '../../../components/ListGroup';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';

const NoteCard = ({title, note}) => {
  const {t} = useTranslation();
  return (
    <>
      {note.data.body !== '' && (
        <ListGroup title={title}>
          <View style={styles.content}>
            <Text selectable>{note.data.body}</Text>
            {note.syncState === 'pending' && (
              <Tag
                tone="warning"
                icon="clock-outline"
                label={t('common.sync.pending')}
                style={styles.tag}
              />
            )}
          </View>
        </ListGroup>
      )}
      {note.syncState === 'failed' && <FailedWriteNotice record={note} />}
    </>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, padding: 14},
  tag: {alignSelf: 'flex-start'},
});

export default NoteCard;
