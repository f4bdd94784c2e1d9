import {useTranslation} from 'react-i18next';
import Text from '../../../components/Text';

/** Text over the limit is kept and flagged, because `maxLength` would cut a paste silently. */
const LengthCounter = ({text, limit}) => {
  const {t} = useTranslation();
  const {length} = text.trim();
  const isTooLong = length > limit;
  return (
    <Text variant="bodySmall" color={isTooLong ? 'error' : 'onSurfaceVariant'}>
      {t(isTooLong ? 'feed.tooLong' : 'feed.length', {length, limit})}
    </Text>
  );
};

export default LengthCounter;
