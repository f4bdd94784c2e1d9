import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {renderAsync, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {addFocusGuard} from '../FocusGuard';

const Stack = createStackNavigator();
const EmptyScreen = () => null;
const renderOwnLayout = ({children}) => (
  <View testID="own-layout">{children}</View>
);

const findViews = testId =>
  screen.queryAllByTestId(testId, {includeHiddenElements: true});

it('guards a covered screen that has its own layout, and not the focused one', async () => {
  await renderAsync(
    <NavigationContainer
      initialState={{routes: [{name: 'Covered'}, {name: 'Focused'}]}}>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Screen
          name="Covered"
          component={EmptyScreen}
          layout={addFocusGuard(renderOwnLayout)}
        />
        <Stack.Screen
          name="Focused"
          component={EmptyScreen}
          layout={addFocusGuard()}
        />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  expect(findViews('own-layout')).toHaveLength(1);
  expect(findViews('focus-guard')).toHaveLength(1);
});
