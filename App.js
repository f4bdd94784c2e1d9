import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import AppThemeProvider from './src/components/AppThemeProvider';
import {ClientContext} from './src/hooks/useClient';
import RootNavigator from './src/navigation/RootNavigator';
import StartupGate from './src/navigation/StartupGate';
import ErrorBoundary from './src/screens/appStatus/ErrorBoundary';

/** `stackOptions` overrides the stack's default screen options. */
const App = ({client, stackOptions}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ClientContext value={client}>
          <AppThemeProvider>
            <ErrorBoundary>
              <StartupGate>
                <RootNavigator stackOptions={stackOptions} />
              </StartupGate>
            </ErrorBoundary>
          </AppThemeProvider>
        </ClientContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({root: {flex: 1}});

export default App;
