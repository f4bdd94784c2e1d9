import {StyleSheet, View} from 'react-native';
import AppBar from '../../../components/AppBar';
import OrgStatusBanner from '../../../components/OrgStatusBanner';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/** Like `OrgAppBar`, with a divider for the messages to scroll under. */
const ConversationAppBar = appBarProps => (
  <>
    <View style={useThemedStyles(createStyles).bar}>
      <AppBar {...appBarProps} />
    </View>
    <OrgStatusBanner />
  </>
);

const createStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      paddingBottom: 2,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
  });

export default ConversationAppBar;
