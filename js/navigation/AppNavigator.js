import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {CardStyleInterpolators, createStackNavigator} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {colors} from '../theme/colors';
import {libraryRoutes} from './routes/libraryRoutes';
import {patientRoutes} from './routes/patientRoutes';
import {practiceRoutes} from './routes/practiceRoutes';
import {reportRoutes} from './routes/reportRoutes';
import {resultsRoutes} from './routes/resultsRoutes';
import {systemRoutes} from './routes/systemRoutes';
import {tracingRoutes} from './routes/tracingRoutes';
import {vtoRoutes} from './routes/vtoRoutes';

const ROUTES = {
  ...patientRoutes,
  ...libraryRoutes,
  ...tracingRoutes,
  ...resultsRoutes,
  ...systemRoutes,
  ...practiceRoutes,
  ...vtoRoutes,
  ...reportRoutes,
};

const Stack = createStackNavigator();
const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.background}};
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
const FADE_TRANSITION = {animation: 'timing', config: {duration: 100}};
const REDUCED_MOTION_OPTIONS = {
  ...SCREEN_OPTIONS,
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
  transitionSpec: {open: FADE_TRANSITION, close: FADE_TRANSITION},
};

function renderScreenBoundary({navigation, route, children}) {
  return (
    <ErrorBoundary onBack={route.name === 'home' ? undefined : () => navigation.goBack()}>{children}</ErrorBoundary>
  );
}

export function AppNavigator({initialState}) {
  const screenOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS;
  return (
    <NavigationContainer theme={THEME} initialState={initialState} documentTitle={{enabled: false}}>
      <Stack.Navigator initialRouteName="home" screenOptions={screenOptions} screenLayout={renderScreenBoundary}>
        {Object.entries(ROUTES).map(([name, {component, options}]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
