import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { UnsavedChangesPrompt } from '../../components/UnsavedChangesPrompt.js';
import { SPACING } from '../../constants/layout.js';
import { formatServerAddress } from '../../domain/server/serverAddress.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectCheckFailure } from '../../store/server/serverRequests.js';
import { selectAccount, selectServerUrl } from '../../store/server/serverSlice.js';
import { signIn } from '../../store/server/serverThunks.js';
import { AccountFields } from './AccountFields.js';
import { FailureBanner, FormFailureBanner } from './FailureBanner.js';
import { PasswordResetSheet } from './PasswordResetSheet.js';
import { signInSchema } from './signInSchema.js';

export function SignInForm() {
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const expiredAccount = useSelector(selectAccount);
  const checkFailure = useSelector(selectCheckFailure);
  const passwordRef = useRef(null);
  const { status, failure, runTask } = useRequest('server/signIn');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordResetSheet = useSheet();

  const form = useFormik({
    initialValues: {
      address: serverUrl ? formatServerAddress(serverUrl) : '',
      email: expiredAccount?.email ?? '',
      password: '',
    },
    validationSchema: signInSchema,
    onSubmit(values) {
      Keyboard.dismiss();
      return runTask(() => dispatch(signIn(values)));
    },
  });

  function submitForm() {
    if (!form.isSubmitting) form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      {checkFailure && <FailureBanner failure={checkFailure} />}
      <Card style={styles.card}>
        <AccountFields returnKeyType="next" onSubmitEditing={() => passwordRef.current.focus()} />
        <TextField
          ref={passwordRef}
          name="password"
          label="Password"
          hint="New account? Set one with “Forgot password?”."
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {status === 'failed' && <FormFailureBanner failure={failure} />}
        <Button label="Sign in" isBusy={form.isSubmitting} onPress={submitForm} />
        <Button label="Forgot password?" variant="plain" onPress={passwordResetSheet.open} />
      </Card>
      {passwordResetSheet.isOpen && (
        <PasswordResetSheet initialValues={form.values} onClose={passwordResetSheet.close} />
      )}
      <UnsavedChangesPrompt hasChanges={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
