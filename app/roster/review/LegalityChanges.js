import { Banner } from '../../../components/Banner.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { FindingBanner } from '../../ftl/findings/FindingBanner.js';

const MAX_BANNER_COUNT = 2;

/** The first findings that the import adds, coming duties before past ones, and those that it ends. */
export function LegalityChanges({ review: { newFindings, resolvedCount, readAt } }) {
  const isComing = ({ result }) => result.endAt >= readAt;
  const orderedFindings = [
    ...newFindings.filter(isComing),
    ...newFindings.filter((item) => !isComing(item)).reverse(),
  ];

  return (
    <>
      {orderedFindings.slice(0, MAX_BANNER_COUNT).map(({ key, finding, result }) => (
        <FindingBanner key={key} finding={finding} result={result} />
      ))}
      {resolvedCount > 0 && (
        <Banner
          tone="success"
          title={`${formatCount(resolvedCount, 'earlier finding')} resolved`}
        />
      )}
    </>
  );
}
