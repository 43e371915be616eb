import { createNativeStackNavigator } from '@react-navigation/native-stack';

import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import MfaCodeScreen from '../screens/auth/MfaCodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="MfaCode" component={MfaCodeScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
