import {useTranslation} from 'react-i18next';
import {useMember} from '../../../hooks/useMembers';
import {findRule} from '../../../stores/notifications/entries';

export const useEntryText = entry => {
  const {t} = useTranslation();
  const actor = useMember(entry.actorId).name;
  const {area, kind} = findRule(entry);
  return t(`${area}.notifications.${kind}.text`, {...entry.values, actor});
};
