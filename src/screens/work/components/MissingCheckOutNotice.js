import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {useCanWrite} from '../../../hooks/useOrg';
import {formatCalendarDate} from '../../../i18n/workFormatters';

const MissingCheckOutNotice = ({entry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('work.missingCheckOut.noticeTitle', {
        date: formatCalendarDate(entry.date),
      })}
      body={t('work.missingCheckOut.noticeBody')}>
      {canWrite && (
        <Button
          isCompact
          variant="navy"
          label={t('work.missingCheckOut.title')}
          onPress={() => navigation.navigate('MissingCheckOut', {entry})}
        />
      )}
    </Notice>
  );
};

export default MissingCheckOutNotice;
