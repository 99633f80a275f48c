import { string } from 'yup';

const MAX_NAME_LENGTH = 30;

export const deviceNameSchema = string()
  .trim()
  .required('Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

/** "Crosscheck 4F2A" */
export const formatDefaultDeviceName = (deviceId) =>
  `Crosscheck ${deviceId.slice(0, 4).toUpperCase()}`;
