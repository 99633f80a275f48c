import { Banner } from '../../components/Banner.js';
import { formatDate } from '../../domain/time/formatTime.js';
import { useSheet } from '../../hooks/useSheet.js';
import { ChangesModal } from './ChangesModal.js';

const describeOperator = (operator) => (operator ? `is from ${operator}` : 'names no operator');

const RISK_BANNERS = {
  changesOperator: ({ operator, installedOperator }) => ({
    title: operator && installedOperator ? 'Another operator’s handbook' : 'Check the operator',
    message: `This handbook ${describeOperator(operator)}. The one that it replaces ${describeOperator(installedOperator)}.`,
  }),
  dropsAircraft: ({ msn }) => ({
    title: `MSN ${msn} is not in this revision`,
    message: 'You will have no procedures for this aircraft, not even on EMR.',
  }),
  changesRegistration: ({ msn, registration, installedRegistration }) => ({
    title: 'Another registration',
    message: `MSN ${msn} is ${registration} in this revision, not ${installedRegistration}. Check that it is your operator’s.`,
  }),
  earlierRevision: ({ installedVersion }) => ({
    title: 'An earlier revision',
    message: `You will lose the changes that came with QRH ${installedVersion}.`,
  }),
  uncertainOrder: ({ installedVersion }) => ({
    title: 'It may be an earlier revision',
    message: `Its version and effective date do not show that it follows the installed QRH ${installedVersion}.`,
  }),
  notYetEffective: ({ effectiveDate }) => ({
    message: `This revision is not effective until ${formatDate(Date.parse(effectiveDate))}.`,
  }),
  clearsChecks: () => ({
    message: 'Installing clears your checked items and the entered CG.',
  }),
  clearsProcedures: ({ titles }) => ({
    message: `Not complete: ${titles.join(', ')}.`,
  }),
};

function ReplacementBanner({ qrhPackage, installedPackage }) {
  const changesModal = useSheet();
  return (
    <>
      <Banner
        tone="neutral"
        icon="git-compare-outline"
        message={`It replaces ${installedPackage.aircraftType} QRH ${installedPackage.qrhVersion}.`}
        actions={[{ label: 'See what changed', onPress: changesModal.open }]}
      />
      {changesModal.isOpen && (
        <ChangesModal
          qrhPackage={qrhPackage}
          installedPackage={installedPackage}
          onClose={changesModal.close}
        />
      )}
    </>
  );
}

/** Shows the results of selectInstallRisks. */
export function InstallRiskList({ risks }) {
  return risks.map(({ code, ...values }) =>
    code === 'replacesRevision' ? (
      <ReplacementBanner key={code} {...values} />
    ) : (
      <Banner key={code} {...RISK_BANNERS[code](values)} />
    ),
  );
}
