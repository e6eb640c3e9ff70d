import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ContentEditorScreen } from '../content/ContentEditorScreen';
import { ContentListScreen } from '../content/ContentListScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import type { BackOfficeRoutes } from './routes';
import { SidebarLayout } from './SidebarLayout';

const Stack = createNativeStackNavigator<BackOfficeRoutes>();

const linking: LinkingOptions<BackOfficeRoutes> = {
  prefixes: [],
  config: {
    screens: {
      ContentList: 'content/:kind',
      ContentEditor: 'content/:kind/:contentId',
      Reports: 'reports',
    },
  },
};

export function BackOfficeNavigation() {
  return (
    <NavigationContainer linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, navigation, children }) => (
          <SidebarLayout route={state.routes[state.index]} dispatch={navigation.dispatch}>
            {children}
          </SidebarLayout>
        )}
      >
        <Stack.Screen name="ContentList" component={ContentListScreen} initialParams={{ kind: 'issues' }} />
        <Stack.Screen name="ContentEditor" component={ContentEditorScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
