import { randomBytes } from 'node:crypto';
import { boolean, string } from 'yup';
import { airlineIdOption, readAirline, runAdminCommand } from './runAdminCommand.js';

const PASSWORD_BYTES = 32;
const PASSWORD_STEP = 'sets a password with "Forgot password?" in the app';

const setAirlineId = (auth, { uid, customClaims }, airlineId) =>
  auth.setCustomUserClaims(uid, { ...customClaims, airlineId });

/** Nobody knows the password, so only the link that is sent to `email` opens the account. */
async function createMember(auth, email, airlineId) {
  // The prefix satisfies any password policy of the project.
  const password = `Aa1!${randomBytes(PASSWORD_BYTES).toString('base64')}`;
  await setAirlineId(auth, await auth.createUser({ email, password }), airlineId);
  return `Created ${email} as a member of ${airlineId}. The holder ${PASSWORD_STEP}.`;
}

async function addMember(auth, user, { airline: airlineId, email, 'replace-account': canReplace }) {
  if (!user) return createMember(auth, email, airlineId);
  const previousAirlineId = user.customClaims?.airlineId;

  if (!user.emailVerified && canReplace) {
    await auth.deleteUser(user.uid);
    const membership = previousAirlineId ? `, a member of ${previousAirlineId}` : '';
    return `Deleted the unverified account${membership}.\n${await createMember(auth, email, airlineId)}`;
  }
  if (previousAirlineId === airlineId) {
    return `${email} is already a member of ${airlineId}${user.emailVerified ? '' : ', and has not verified the address yet'}`;
  }
  if (!user.emailVerified) {
    throw new Error(
      `Not assigned: the account of ${email} has not verified that address, so anyone may have created it.\nRepeat the command after the holder ${PASSWORD_STEP}, or with --replace-account to delete the account and create a new one.`,
    );
  }

  await setAirlineId(auth, user, airlineId);
  return previousAirlineId
    ? `${email} moved from ${previousAirlineId} to ${airlineId}, and loses access to the packages and records of ${previousAirlineId}`
    : `${email} is a member of ${airlineId}`;
}

async function removeMember(auth, user, { airline: airlineId, email }) {
  if (user?.customClaims?.airlineId !== airlineId) {
    throw new Error(`${email} is not a member of ${airlineId}.`);
  }
  await setAirlineId(auth, user, undefined);
  return `${email} is no longer a member of ${airlineId}`;
}

await runAdminCommand({
  usage:
    'npm run admin:assign-airline -- --project ID --airline ID --email ADDRESS [--replace-account | --remove]',
  options: {
    airline: airlineIdOption,
    email: string().trim().lowercase().required().email(),
    'replace-account': boolean(),
    remove: boolean(),
  },

  async run(values, { auth, firestore }) {
    await readAirline(firestore, values.airline);
    const { users } = await auth.getUsers([{ email: values.email }]);
    return values.remove ? removeMember(auth, users[0], values) : addMember(auth, users[0], values);
  },
});
