import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { DialogHost } from '../components/ui/DialogHost';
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
import { OverlayLayout, PageLayout } from './RouteLayout';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// On iOS 26 a swipe anywhere goes back by default, which takes over task swipes and the slider.
const PAGE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

// Sheets animate themselves, so that a drag can take over from the slide.
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  // Later changes reset the stack once they are stored, so a failed write leaves the screen as it is.
  const [startsOnboarded] = useState(useAppSelector((state) => state.settings.onboardingDone));

  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        initialRouteName={startsOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ animation: 'fade' }}
          layout={({ children }) => <DialogHost>{children}</DialogHost>}
        />
        <Stack.Group
          screenOptions={PAGE_OPTIONS}
          screenLayout={({ children, route }) => (
            <PageLayout listsTasks={route.name === 'Search'}>{children}</PageLayout>
          )}
        >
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
  );
}
