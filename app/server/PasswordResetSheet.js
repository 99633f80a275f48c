import { FormikProvider, useFormik } from 'formik';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/Sheet.js';
import { useRequest } from '../../hooks/useRequest.js';
import { sendPasswordReset } from '../../store/server/serverThunks.js';
import { AccountFields } from './AccountFields.js';
import { FormFailureBanner } from './FailureBanner.js';
import { passwordResetSchema } from './signInSchema.js';

export function PasswordResetSheet({ initialValues, onClose }) {
  const dispatch = useDispatch();
  const { status, failure, runTask } = useRequest('server/passwordReset');
  const isSent = status === 'succeeded';

  const form = useFormik({
    initialValues,
    validationSchema: passwordResetSchema,
    onSubmit: (values) => runTask(() => dispatch(sendPasswordReset(values))),
  });

  const footer = isSent ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label="Send link" isBusy={form.isSubmitting} onPress={form.submitForm} />
  );

  return (
    <Sheet
      title="Reset password"
      hasChanges={form.dirty && !isSent}
      onClose={onClose}
      footer={footer}
    >
      {isSent ? (
        <Banner
          tone="success"
          title="Check your inbox"
          message={`If ${form.values.email.trim()} has an account, a link is on its way.`}
        />
      ) : (
        <FormikProvider value={form}>
          <AppText color="textSecondary">You get a link by e-mail to set a new password.</AppText>
          <AccountFields returnKeyType="send" onSubmitEditing={form.submitForm} />
          {status === 'failed' && <FormFailureBanner failure={failure} />}
        </FormikProvider>
      )}
    </Sheet>
  );
}
