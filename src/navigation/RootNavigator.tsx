import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { View } from 'react-native';
import { BlurTargetContext } from '../components/ui/Backdrop';
import { useAppSelector } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { CalendarChoiceScreen } from '../screens/CalendarChoiceScreen';
import { ContextPickerScreen } from '../screens/ContextPickerScreen';
import { EventDetailsScreen } from '../screens/EventDetailsScreen';
import { LaterScreen } from '../screens/LaterScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PlaceEditorScreen } from '../screens/PlaceEditorScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RescheduleScreen } from '../screens/RescheduleScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { TaskDateScreen } from '../screens/TaskDateScreen';
import { TaskEditorScreen } from '../screens/TaskEditorScreen';
import { TaskPlaceScreen } from '../screens/TaskPlaceScreen';
import { createNavigationTheme } from './navigationTheme';
import { OverlayLayout, PageLayout, TabsLayout } from './RouteLayout';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// Sheets animate themselves, so that a drag can take over from the slide.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const blurTargetRef = useRef<View>(null);
  // Later changes reset the stack once they are stored, so a failed write leaves the screen as it is.
  const [startsOnboarded] = useState(useAppSelector((state) => state.settings.onboardingDone));

  return (
    <BlurTargetContext value={blurTargetRef}>
      <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          initialRouteName={startsOnboarded ? 'Tabs' : 'Onboarding'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ animation: 'fade' }}
            layout={({ children }) => <TabsLayout>{children}</TabsLayout>}
          />
          <Stack.Group screenLayout={({ children }) => <PageLayout>{children}</PageLayout>}>
            <Stack.Screen
              name="Onboarding"
              component={OnboardingScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Group>
          <Stack.Group
            screenOptions={SHEET_OPTIONS}
            screenLayout={({ children }) => <OverlayLayout>{children}</OverlayLayout>}
          >
            <Stack.Screen
              name="TaskEditor"
              component={TaskEditorScreen}
              options={{ animation: 'fade', animationDuration: 180 }}
            />
            <Stack.Screen name="ContextPicker" component={ContextPickerScreen} />
            <Stack.Screen name="Later" component={LaterScreen} />
            <Stack.Screen name="Reschedule" component={RescheduleScreen} />
            <Stack.Screen name="TaskDate" component={TaskDateScreen} />
            <Stack.Screen name="TaskPlace" component={TaskPlaceScreen} />
            <Stack.Screen name="EventDetails" component={EventDetailsScreen} />
            <Stack.Screen name="CalendarChoice" component={CalendarChoiceScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </BlurTargetContext>
  );
}
