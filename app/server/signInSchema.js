import { object, string } from 'yup';
import { parseServerAddress } from '../../domain/server/serverAddress.js';

function validateAddress(address, { createError }) {
  if (!address || parseServerAddress(address)) return true;
  const message = /^http:/i.test(address)
    ? 'Only secure addresses work. Leave out “http://”.'
    : 'Enter an address such as qrh.airline.example.';
  return createError({ message });
}

export const signInSchema = object({
  address: string().trim().required('Enter the server address.').test('address', validateAddress),
  email: string()
    .trim()
    .required('Enter your e-mail address.')
    .email('Enter an e-mail address such as name@airline.example.'),
  password: string().required('Enter your password.'),
});

export const passwordResetSchema = signInSchema.omit(['password']);
