import {StyleSheet} from 'react-native';
import {GUTTER, SPACING} from '../constants/theme';
import OrgAppBar from './OrgAppBar';
import Screen from './Screen';
import SearchField from './SearchField';

/** A stack screen with a search field above its results. */
const SearchScreenFrame = ({title, children, ...fieldProps}) => (
  <Screen header={<OrgAppBar title={title} />}>
    <SearchField autoFocus {...fieldProps} style={styles.field} />
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  field: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});

export default SearchScreenFrame;
