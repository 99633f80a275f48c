import { string } from 'yup';
import { formatDeviceId } from './reportRows.js';
import { airlineIdOption, readAirline, runAdminCommand } from './runAdminCommand.js';

await runAdminCommand({
  usage: 'npm run admin:retire-device -- --project ID --airline ID --device ID',
  options: { airline: airlineIdOption, device: string().trim().lowercase().required() },

  async run({ airline: airlineId, device: deviceId }, { firestore }) {
    await readAirline(firestore, airlineId);
    const query = firestore.collection('deviceReports').where('airlineId', '==', airlineId);
    const { docs } = await query.get();
    // A shared device has one report for each member.
    const reports = docs.filter((report) => formatDeviceId(report.get('deviceId')) === deviceId);
    if (reports.length === 0) {
      throw new Error(`No device of ${airlineId} has the ID ${deviceId}. admin:report lists them.`);
    }
    await Promise.all(reports.map(({ ref }) => ref.delete()));
    return `Retired the device ${deviceId}. It returns to the report if it checks for updates again.`;
  },
});
