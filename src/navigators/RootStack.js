import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet, View } from 'react-native';
import { BracketScreen } from '../screens/bracket/BracketScreen';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { StockEditorScreen } from '../screens/editor/StockEditorScreen';
import { FilmPickerScreen } from '../screens/films/FilmPickerScreen';
import { FilmSheetScreen } from '../screens/films/FilmSheetScreen';
import { CameraScreen } from '../screens/gear/CameraScreen';
import { GearScreen } from '../screens/gear/GearScreen';
import { LensScreen } from '../screens/gear/LensScreen';
import { ExposureScreen } from '../screens/history/ExposureScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { PinholeScreen } from '../screens/pinhole/PinholeScreen';
import { PlanItemScreen } from '../screens/plan/PlanItemScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { ROUTES } from '../screens/routes';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { RunningBar } from './RunningBar';
import { TAB_ROUTES, TabBar } from './TabBar';

const Stack = createStackNavigator();

const SCREENS = {
  [ROUTES.calculator]: CalculatorScreen,
  [ROUTES.pinhole]: PinholeScreen,
  [ROUTES.plan]: PlanScreen,
  [ROUTES.history]: HistoryScreen,
  [ROUTES.timer]: TimerScreen,
  [ROUTES.filmPicker]: FilmPickerScreen,
  [ROUTES.filmSheet]: FilmSheetScreen,
  [ROUTES.stockEditor]: StockEditorScreen,
  [ROUTES.compare]: CompareScreen,
  [ROUTES.bracket]: BracketScreen,
  [ROUTES.planItem]: PlanItemScreen,
  [ROUTES.exposure]: ExposureScreen,
  [ROUTES.gear]: GearScreen,
  [ROUTES.camera]: CameraScreen,
  [ROUTES.lens]: LensScreen,
};

const WITH_TAB_BAR = [...TAB_ROUTES, ROUTES.timer, ROUTES.exposure, ROUTES.gear];

// A slide would eat into the lead-in, and a glove's swipe must not leave the Timer.
const AT_ONCE = [...TAB_ROUTES, ROUTES.timer];

// A covered screen must keep its layout: with rows that measure zero, a list mounts them all.
// The stack hides it that way when it detaches screens in a browser, or hides one on a phone.
const IS_WEB = Platform.OS === 'web';

const screenOptions = ({ route }) => ({
  headerShown: false,
  cardStyle: styles.fill,
  detachPreviousScreen: IS_WEB,
  ...(AT_ONCE.includes(route.name) && { animation: 'none', gestureEnabled: false }),
});

function withBars({ children, state, navigation }) {
  const current = state.routes[state.index].name;
  return (
    <>
      <View style={styles.fill}>{children}</View>
      <RunningBar current={current} navigation={navigation} />
      {WITH_TAB_BAR.includes(current) && <TabBar current={current} navigation={navigation} />}
    </>
  );
}

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      layout={withBars}
      detachInactiveScreens={!IS_WEB}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
