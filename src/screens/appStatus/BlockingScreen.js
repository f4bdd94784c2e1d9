import {StatusBar, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import StateView from '../../components/StateView';

/** A state that replaces the whole app, navigator included. It takes the props of `StateView`. */
const BlockingScreen = props => {
  const {colors, dark} = useTheme();
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <StateView {...props} />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default BlockingScreen;
