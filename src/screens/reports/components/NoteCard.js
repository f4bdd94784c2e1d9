import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import ListGroup from '../../../components/ListGroup';
import SyncTag from '../../../components/SyncTag';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';

const NoteCard = ({title, note}) => {
  return (
    <>
      {note.data.body !== '' && (
        <ListGroup title={title}>
          <View style={styles.content}>
            <Text selectable>{note.data.body}</Text>
            {note.syncState === 'pending' && (
              <SyncTag syncState="pending" style={styles.tag} />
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
