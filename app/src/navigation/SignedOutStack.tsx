import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PasswordResetScreen } from "../screens/sign-in/PasswordResetScreen";
import { RegisterScreen } from "../screens/sign-in/RegisterScreen";
import { SignInScreen } from "../screens/sign-in/SignInScreen";
import type { SignedOutParamList } from "./routes";

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutStack(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { paddingBottom: insets.bottom } }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
