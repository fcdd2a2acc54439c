import { createStackNavigator } from '@react-navigation/stack';

import { ROUTES } from '@/navigation/routes';
import { useStackOptions } from '@/navigation/use-stack-options';
import { EnrollAuthenticatorScreen } from '@/screens/auth/enroll-authenticator-screen';
import { ForgotPasswordScreen } from '@/screens/auth/forgot-password-screen';
import { MfaCodeScreen } from '@/screens/auth/mfa-code-screen';
import { RecoveryCodeScreen } from '@/screens/auth/recovery-code-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';
import { VerifyEmailScreen } from '@/screens/auth/verify-email-screen';

const Stack = createStackNavigator();

export function AuthNavigator({ signOutReason }) {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen component={SignInScreen} initialParams={{ signOutReason }} name={ROUTES.SIGN_IN} />
      <Stack.Screen component={SignUpScreen} name={ROUTES.SIGN_UP} />
      <Stack.Screen component={VerifyEmailScreen} name={ROUTES.VERIFY_EMAIL} />
      <Stack.Screen component={EnrollAuthenticatorScreen} name={ROUTES.ENROLL_AUTHENTICATOR} />
      <Stack.Screen component={MfaCodeScreen} name={ROUTES.MFA_CODE} />
      <Stack.Screen component={RecoveryCodeScreen} name={ROUTES.RECOVERY_CODE} />
      <Stack.Screen component={ForgotPasswordScreen} name={ROUTES.FORGOT_PASSWORD} />
      <Stack.Screen component={ResetPasswordScreen} name={ROUTES.RESET_PASSWORD} />
    </Stack.Navigator>
  );
}
