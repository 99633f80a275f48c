import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Card } from '../../../components/Card.js';
import { CountCard } from '../../../components/CountCard.js';
import { ListRow } from '../../../components/ListRow.js';
import { ToggleRow } from '../../../components/Toggle.js';
import { getDayIndex } from '../../../domain/ftl/calendarDates.js';
import { listCumulativeTotals } from '../../../domain/ftl/rules/cumulativeLimits.js';
import { sumValues } from '../../../domain/lists.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { formatDate, formatDuration } from '../../../domain/time/formatTime.js';
import { formatMonth } from '../../ftl/dutyText.js';
import { TotalBars } from '../../ftl/totals/TotalBars.js';
import { groupIntoSections } from './groupIntoSections.js';
import { LegalityChanges } from './LegalityChanges.js';
import { ReviewList } from './ReviewList.js';

const MAX_LISTED_COUNT = 8;

const formatShortList = (values) =>
  values.slice(0, MAX_LISTED_COUNT).join(', ') +
  (values.length > MAX_LISTED_COUNT ? ' and more' : '');

const formatTotalDate = ({ date }) => formatDate(Date.parse(date));

function renderMonth({ month, dayCount, flightMinutes, newCount, changedCount }) {
  const changeText = joinTexts([
    newCount > 0 && `${newCount} new`,
    changedCount > 0 && `${changedCount} changed`,
  ]);
  return (
    <ListRow
      title={formatMonth(month)}
      subtitle={joinTexts([formatCount(dayCount, 'day'), changeText || 'unchanged'])}
      value={formatDuration(flightMinutes)}
      valueColor="text"
    />
  );
}

export function LogbookReview({ source, review }) {
  const { flightCount, dayTotals, skippedRows, readAt } = source;
  const { months, ledger, homeBase, changes, absentTotals } = review;
  const flightMinutes = sumValues(months, (month) => month.flightMinutes);
  const changeCount = changes.dayTotals.saved.length;
  const totals = listCumulativeTotals(ledger, getDayIndex(readAt, homeBase.timeZone));
  const untimedRowNumbers = skippedRows
    .filter(({ reason }) => reason === 'noTime')
    .map(({ rowNumber }) => rowNumber);
  const excludedCount = skippedRows.length - untimedRowNumbers.length;

  const header = (
    <>
      <CountCard
        count={flightCount}
        caption={`${flightCount === 1 ? 'flight' : 'flights'}\n${formatDuration(flightMinutes)} hours`}
        pill={
          changeCount > 0
            ? { tone: 'primary', icon: 'add-circle', label: formatCount(changeCount, 'day') }
            : { tone: 'neutral', label: 'Nothing new' }
        }
      />
      <LegalityChanges review={review} />
      {untimedRowNumbers.length > 0 && (
        <Banner
          title={`${formatCount(untimedRowNumbers.length, 'row')} without a flight time`}
          message={`Not counted: row ${formatShortList(untimedRowNumbers)}.`}
        />
      )}
      {absentTotals.length > 0 && (
        <Card isPadded={false}>
          <ToggleRow
            title={`Remove ${formatCount(absentTotals.length, 'day')} that this file lacks`}
            subtitle={`Imported earlier: ${formatShortList(absentTotals.map(formatTotalDate))}. Keep what is from another logbook.`}
            isOn={review.removesAbsentTotals}
            onChange={review.setRemovesAbsentTotals}
          />
        </Card>
      )}
      <Card isPadded={false}>
        <TotalBars totals={totals.filter(({ field }) => field === 'flightMinutes')} />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {`${formatTotalDate(dayTotals[0])} to ${formatTotalDate(dayTotals.at(-1))}. `}
        {excludedCount > 0 &&
          `Left out as simulator or earlier experience: ${formatCount(excludedCount, 'row')}. `}
        A flight that is also in your roster counts once. The duty limits need the roster itself.
      </AppText>
    </>
  );

  return (
    <ReviewList
      header={header}
      sections={groupIntoSections(months.toReversed(), ({ month }) => month.slice(0, 4))}
      keyExtractor={({ month }) => month}
      renderRow={renderMonth}
    />
  );
}
