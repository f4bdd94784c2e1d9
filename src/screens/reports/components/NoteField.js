import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import TextField from '../../../components/TextField';
import {MAX_REPORT_NOTE_LENGTH} from '../../../domain/records/chat';

const NoteField = ({value, ...props}) => {
  const {t} = useTranslation();
  const excessLength = value.trim().length - MAX_REPORT_NOTE_LENGTH;
  return (
    <TextField
      multiline
      value={value}
      error={
        excessLength > 0 && t('chat.composer.tooLong', {count: excessLength})
      }
      inputStyle={styles.input}
      {...props}
    />
  );
};

const styles = StyleSheet.create({input: {minHeight: 54, maxHeight: 130}});

export default NoteField;
