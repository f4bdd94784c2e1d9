import Text from '../../../components/Text';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatRowTime} from '../../../i18n/chatFormatters';

// The time shares a line with a name, which has priority.
const MAX_FONT_SCALE = 1.4;

const RowTime = ({time, isUnread = false}) => (
  <Text
    variant={isUnread ? 'labelMedium' : 'bodySmall'}
    color={isUnread ? 'primary' : 'onSurfaceVariant'}
    maxFontSizeMultiplier={MAX_FONT_SCALE}>
    {formatRowTime(time, useServerTime())}
  </Text>
);

export default RowTime;
