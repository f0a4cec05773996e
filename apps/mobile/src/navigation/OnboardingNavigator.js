import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CreateFamilyScreen } from '../screens/onboarding/CreateFamilyScreen';
import { JoinScreen } from '../screens/onboarding/JoinScreen';
import { RecoverFamilyScreen } from '../screens/onboarding/RecoverFamilyScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator();

export function OnboardingNavigator() {
  const screenOptions = useStackScreenOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CreateFamily" component={CreateFamilyScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="RecoverFamily" component={RecoverFamilyScreen} />
    </Stack.Navigator>
  );
}
