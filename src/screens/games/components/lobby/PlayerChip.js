import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {FLOATING_SHADOW, RADII} from '../../../../constants/theme';
import {useMemberFirstNames} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';

export const CHIP_HEIGHT = 36;

const PlayerChip = ({userId, isDragged = false}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const getMemberFirstName = useMemberFirstNames();
  const isSelf = useOrg().userId === userId;
  return (
    <View
      style={[
        styles.chip,
        isSelf && styles.ownChip,
        isDragged && styles.draggedChip,
      ]}>
      <Text
        variant="labelMedium"
        color={isSelf && !isDragged ? 'onGame' : 'onPrimaryFixed'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}>
        {isSelf ? t('common.you') : getMemberFirstName(userId)}
      </Text>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    chip: {
      minHeight: CHIP_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.gameHighlight,
    },
    ownChip: {backgroundColor: colors.onPrimaryFixed},
    draggedChip: {
      ...FLOATING_SHADOW,
      backgroundColor: colors.onGame,
      transform: [{rotate: '-7deg'}, {scale: 1.15}],
    },
  });

export default PlayerChip;
