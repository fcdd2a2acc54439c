import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object } from 'yup';

import { useSignInFlow } from '@/auth/sign-in-flow';
import { SIGN_OUT_REASONS } from '@/auth/sign-out-reasons';
import { BrandBanner } from '@/components/auth/brand-banner';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Text } from '@/components/text';
import { EmailField } from '@/forms/email-field';
import { PasswordField } from '@/forms/password-field';
import { createEmailRule, createPasswordRule } from '@/forms/rules';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { ROUTES } from '@/navigation/routes';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';

const EXPLAINED_REASONS = [
  SIGN_OUT_REASONS.EXPIRED,
  SIGN_OUT_REASONS.TOO_MANY_WRONG_PASSWORDS,
  SIGN_OUT_REASONS.OFFLINE_TOO_LONG,
];

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { signOutReason, email = '' } = route.params;
  const { startSignIn } = useSignInFlow();
  const form = useValidatedForm(object({ email: createEmailRule(), password: createPasswordRule() }), {
    email,
    password: '',
  });
  const { submit, isPending, error } = useFormSubmission(form, async (credentials) => {
    const challenge = await startSignIn(credentials);
    navigation.navigate(challenge.totpUri ? ROUTES.ENROLL_AUTHENTICATOR : ROUTES.MFA_CODE, challenge);
  });

  return (
    <Screen background="surface" hasOfflineBanner={false} header={<View style={[styles.statusBar, { height: top }]} />}>
      <ScrollBody bounces={false} contentStyle={styles.content}>
        <BrandBanner />
        <View style={styles.form}>
          <Text role="heading" variant="heading">
            {t('auth.signIn.title')}
          </Text>
          {EXPLAINED_REASONS.includes(signOutReason) ? (
            <Notice message={t(`auth.signIn.reasons.${signOutReason}`)} role="status" />
          ) : null}
          <EmailField
            control={form.control}
            enterKeyHint="next"
            label={t('auth.email')}
            name="email"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            enterKeyHint="go"
            label={t('auth.password')}
            name="password"
            onSubmitEditing={submit}
          />
          <ErrorNotice error={error} onRetry={submit} />
          <View style={styles.actions}>
            <Button isLoading={isPending} label={t('common.continue')} onPress={submit} />
            <Button
              isCompact
              label={t('auth.signIn.forgotPassword')}
              variant="text"
              onPress={() => navigation.navigate(ROUTES.FORGOT_PASSWORD, { email: form.getValues('email') })}
            />
          </View>
        </View>
        <View style={styles.signUp}>
          <Text color="secondaryText" variant="note">
            {t('auth.signIn.newHere')}
          </Text>
          <Button
            isCompact
            label={t('auth.signIn.createAccount')}
            style={styles.signUpButton}
            variant="text"
            onPress={() => navigation.navigate(ROUTES.SIGN_UP)}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  statusBar: { backgroundColor: colors.header },
  content: { paddingHorizontal: 0, paddingTop: 0 },
  form: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  actions: { gap: SPACING.xs },
  signUp: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  signUpButton: { paddingHorizontal: SPACING.xs },
}));
