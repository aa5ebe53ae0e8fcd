import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {CrashBoundary} from './src/components/CrashBoundary';
import {TabButton} from './src/components/TabButton';
import {TabPage} from './src/components/TabPage';
import {Toast} from './src/components/Toast';
import {colours, stageColours} from './src/constants/theme';
import {TranslationProvider} from './src/hooks/useTranslation';
import {CourseEditorScreen} from './src/screens/CourseEditorScreen';
import {ExportScreen} from './src/screens/ExportScreen';
import {FollowPlanScreen} from './src/screens/FollowPlanScreen';
import {LateralGuideScreen} from './src/screens/LateralGuideScreen';
import {LibraryScreen} from './src/screens/LibraryScreen';
import {PlanEditorScreen} from './src/screens/PlanEditorScreen';
import {RoutineEditorScreen} from './src/screens/RoutineEditorScreen';
import {SettingsScreen} from './src/screens/SettingsScreen';
import {SimulationScreen} from './src/screens/SimulationScreen';
import {TemplatesScreen} from './src/screens/TemplatesScreen';
import {browserHistory} from './src/services/browserHistory';
import {startUp} from './src/stores/startUp';

const TAB_BAR_PX = 62;
const Pages = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const guarded = ({children}) => <CrashBoundary>{children}</CrashBoundary>;
const asTab = ({children}) => <TabPage>{children}</TabPage>;
const tab = (labelKey, icon) => ({
  tabBarButton: props => (
    <TabButton {...props} labelKey={labelKey} icon={icon} />
  ),
});

const Home = () => {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={asTab}
      screenOptions={{
        lazy: false,
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarStyle: [styles.tabBar, {height: TAB_BAR_PX + insets.bottom}],
      }}>
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={tab('tabs.library', Library)}
      />
      <Tabs.Screen
        name="Templates"
        component={TemplatesScreen}
        options={tab('tabs.templates', LayoutGrid)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('tabs.settings', Settings)}
      />
    </Tabs.Navigator>
  );
};

// These screens take sideways drags, which iOS would otherwise read as "back".
const NO_SWIPE_BACK = {gestureEnabled: false};

export const App = () => {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    startUp().then(() => setIsReady(true));
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <TranslationProvider>
          {isReady && (
            <NavigationContainer
              linking={browserHistory}
              documentTitle={{enabled: false}}>
              <Pages.Navigator
                screenLayout={guarded}
                screenOptions={{headerShown: false}}>
                <Pages.Screen name="Home" component={Home} />
                <Pages.Screen
                  name="CourseEditor"
                  component={CourseEditorScreen}
                  options={NO_SWIPE_BACK}
                />
                <Pages.Screen
                  name="RoutineEditor"
                  component={RoutineEditorScreen}
                />
                <Pages.Screen name="PlanEditor" component={PlanEditorScreen} />
                <Pages.Screen name="FollowPlan" component={FollowPlanScreen} />
                <Pages.Screen
                  name="Simulation"
                  component={SimulationScreen}
                  options={NO_SWIPE_BACK}
                />
                <Pages.Screen
                  name="LateralGuide"
                  component={LateralGuideScreen}
                />
                <Pages.Screen name="Export" component={ExportScreen} />
              </Pages.Navigator>
            </NavigationContainer>
          )}
          <Toast />
        </TranslationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colours.ground},
  tabBar: {
    borderTopWidth: 0,
    backgroundColor: stageColours.card,
  },
});
