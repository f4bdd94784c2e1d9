import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import DriveStatusLabel from './DriveStatusLabel';

/** The card at the top of the console and of Drive: a title over the drive's status, then `children`. */
const HeroCard = ({leading, title, children}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <Text variant="titleLarge">{title}</Text>
          <DriveStatusLabel />
        </View>
      </View>
      {children}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.lg,
      padding: SPACING.lg,
      borderRadius: RADII.hero,
      backgroundColor: colors.secondaryContainer,
    },
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    titles: {flex: 1},
  });

export default HeroCard;
