import {StyleSheet, View} from 'react-native';
import {GUTTER, SPACING} from '../constants/theme';
import OrgStatusBanner from './OrgStatusBanner';
import Text from './Text';

/** A tab's title, with `children` as its actions, above the organisation's status banner. */
const TabHeader = ({title, children}) => (
  <>
    <View style={styles.header}>
      <Text
        role="heading"
        variant="headlineLarge"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
    <OrgStatusBanner />
  </>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  title: {flexGrow: 1},
});

export default TabHeader;
