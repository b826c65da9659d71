import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { DriverEffects } from '../screens/driver/DriverEffects';
import { NotificationEffects } from '../screens/family/NotificationEffects';
import { buildNavigationTheme } from '../styles/libraryThemes';
import { useTheme } from '../styles/theme';
import { navigationRef } from './navigationRef';
import { getStackScreens } from './screens';

const Stack = createNativeStackNavigator();

export function RootNavigator({ profile, invitationLink }) {
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  const screens = getStackScreens(profile);
  const canOpenInvitation = isReady && 'Invitation' in screens;
  const isActive = isReady && Boolean(profile?.is_profile_complete);

  useEffect(() => {
    if (!canOpenInvitation || !invitationLink.token) return;
    navigationRef.navigate('Invitation', { token: invitationLink.token });
    invitationLink.clear();
  }, [canOpenInvitation, invitationLink]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={buildNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isActive && <NotificationEffects />}
      {isActive && profile.role === 'driver' && <DriverEffects />}
    </NavigationContainer>
  );
}
