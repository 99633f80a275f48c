import { Banner } from '../../components/Banner.js';

const RISK_MESSAGES = {
  clearsChecks: 'Installing clears your checked items and the entered CG.',
  clearsMarkedSteps: 'Installing clears the step that you marked in a procedure.',
  isEarlierRevision: 'This revision has an earlier effective date than the one installed.',
  isNotYetEffective: 'This revision is not effective yet.',
};

export function InstallRiskList({ risks }) {
  return risks.map((risk) => <Banner key={risk} message={RISK_MESSAGES[risk]} />);
}
