import { boolean, string } from 'yup';
import { readAirline } from './readAirline.js';
import { airlineIdOption, runAdminCommand } from './runAdminCommand.js';

async function findUser(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  if (users.length === 0) throw new Error(`No user has the e-mail address ${email}.`);
  return users[0];
}

await runAdminCommand({
  usage: 'npm run admin:assign-airline -- --project ID --airline ID --email ADDRESS [--remove]',
  options: {
    airline: airlineIdOption,
    email: string().trim().lowercase().required().email(),
    remove: boolean(),
  },

  async run({ airline: airlineId, email, remove }, { auth, firestore }) {
    await readAirline(firestore, airlineId);
    const { uid, customClaims } = await findUser(auth, email);
    const { airlineId: currentAirlineId, ...otherClaims } = customClaims ?? {};

    if (!remove) {
      await auth.setCustomUserClaims(uid, { ...otherClaims, airlineId });
      return `${email} is a member of ${airlineId}`;
    }
    if (currentAirlineId !== airlineId) {
      throw new Error(`${email} is not a member of ${airlineId}.`);
    }
    await auth.setCustomUserClaims(uid, otherClaims);
    return `${email} is no longer a member of ${airlineId}`;
  },
});
