import {StyleSheet} from 'react-native';
import AppBar from '../../../components/AppBar';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import {GUTTER, SPACING} from '../../../constants/theme';

/** A stack screen with a search field above its results. */
const SearchScreenFrame = ({title, children, ...fieldProps}) => (
  <Screen header={<AppBar title={title} />}>
    <SearchField {...fieldProps} style={styles.field} />
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  field: {marginHorizontal: GUTTER, marginBottom: SPACING.sm},
});

export default SearchScreenFrame;
