import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Tag from '../../../components/Tag';
import {SPACING} from '../../../constants/theme';
import WorkSyncTag from './WorkSyncTag';

export const FLAG_APPEARANCE = {
  offline: {icon: 'cloud-off-outline', tone: 'neutral'},
  manual: {icon: 'pencil-outline', tone: 'neutral'},
  unconfirmed: {icon: 'alert-outline', tone: 'warning'},
  corrected: {icon: 'shield-edit-outline', tone: 'info'},
};

/** How an attendance entry's times were recorded, and whether it has been sent. */
const EntryTags = ({entry, style}) => {
  const {t} = useTranslation();
  if (entry.flags.length === 0 && !entry.unsyncedRecord) {
    return null;
  }
  return (
    <View style={[styles.tags, style]}>
      {entry.flags.map(flag => (
        <Tag
          key={flag}
          {...FLAG_APPEARANCE[flag]}
          label={t(`work.attendance.flags.${flag}`)}
        />
      ))}
      {entry.unsyncedRecord && (
        <WorkSyncTag syncState={entry.unsyncedRecord.syncState} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
});

export default EntryTags;
