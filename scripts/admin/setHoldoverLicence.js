import { boolean, string } from 'yup';
import { getLicenceDocument } from '../../functions/entitlement/entitlementDocuments.js';
import { airlineIdOption, runAdminCommand } from './runAdminCommand.js';

await runAdminCommand({
  usage: 'npm run admin:set-licence -- --project ID --airline-project ID --airline ID [--revoke]',
  options: {
    'airline-project': string()
      .trim()
      .required()
      .matches(/^[a-z][a-z0-9-]{5,29}$/, '${path} must be a Firebase project id'),
    airline: airlineIdOption,
    revoke: boolean(),
  },

  async run({ 'airline-project': projectId, airline: airlineId, revoke }, { firestore }) {
    const licenceDocument = getLicenceDocument(firestore, { projectId, airlineId });
    const description = `holdover licence of airline "${airlineId}" in project "${projectId}"`;
    if (revoke && !(await licenceDocument.get()).exists) {
      throw new Error(`The ${description} does not exist`);
    }

    const status = revoke ? 'revoked' : 'active';
    await licenceDocument.set({ projectId, airlineId, status, updatedAt: Date.now() });
    return `The ${description} is ${status}`;
  },
});
