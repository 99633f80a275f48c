import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { CountCard } from '../../../components/CountCard.js';
import { SPACING } from '../../../constants/layout.js';
import { getMonthOfDate } from '../../../domain/ftl/calendarDates.js';
import { sumValues } from '../../../domain/lists.js';
import { isChange } from '../../../domain/roster/assessImport.js';
import { formatCount } from '../../../domain/text/formatNumber.js';
import { joinTexts } from '../../../domain/text/joinTexts.js';
import { getZonedDate } from '../../../domain/time/timeZones.js';
import { useIsTablet } from '../../../hooks/useIsTablet.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { CREW_TYPE_OPTIONS, formatLocation, formatMonth } from '../../ftl/dutyText.js';
import { formatTopics } from '../../ftl/findings/findingTexts.js';
import { HourScale } from '../../ftl/roster/RosterRow.js';
import { AnswerRows } from './AnswerRows.js';
import { EntryRow } from './EntryRow.js';
import { EntrySheet } from './EntrySheet.js';
import { groupIntoSections } from './groupIntoSections.js';
import { LegalityChanges } from './LegalityChanges.js';
import { listQuestions, Questions } from './Questions.js';
import { ReviewList } from './ReviewList.js';

// In the order of the list.
const CHANGE_LABELS = {
  changed: 'Changed',
  removed: 'Removed',
  new: 'New',
  kept: 'Kept by you',
  leftOut: 'Left out by you',
  unchanged: 'Unchanged',
};

/** By change and month. The current month and later ones come before those that are over. */
function listSections(entries, readAt, zone) {
  const getMonth = (instant) => getMonthOfDate(getZonedDate(instant, zone));
  const orderedEntries = [...entries].sort(
    (first, second) => first.result.startAt - second.result.startAt,
  );
  const isOver = ({ key }) => key < getMonth(readAt);

  return Object.entries(CHANGE_LABELS).flatMap(([change, label]) => {
    const months = groupIntoSections(
      orderedEntries.filter((entry) => entry.change === change),
      ({ result }) => getMonth(result.startAt),
    );
    return [...months.filter((month) => !isOver(month)), ...months.filter(isOver).reverse()].map(
      ({ key, data }) => ({
        key: `${label} · ${formatMonth(key)}`,
        data,
      }),
    );
  });
}

function describePill(results, questionCount) {
  const findingCount = sumValues(results, ({ findings }) => findings.length);
  if (questionCount > 0) return { tone: 'caution', label: `${questionCount} to check` };
  if (findingCount > 0) return { tone: 'warning', label: formatCount(findingCount, 'finding') };
  const isChecked = results.every(({ notChecked }) => notChecked.length === 0);
  return isChecked
    ? { tone: 'success', label: 'No finding' }
    : { tone: 'neutral', icon: 'help-circle', label: 'Partly checked' };
}

function NotCheckedNote({ results }) {
  const notChecked = results.flatMap((result) => result.notChecked);
  if (notChecked.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {`Not checked on some duties: ${formatTopics(notChecked)}. Once saved, each says what to add.`}
    </AppText>
  );
}

function RestoredSettings({ exported: { dayTotals, dutySettings }, homeBase }) {
  const message = joinTexts([
    CREW_TYPE_OPTIONS.find(({ value }) => value === dutySettings.crewType)?.label,
    `Home base ${formatLocation(homeBase)}`,
    dayTotals.length > 0 && formatCount(dayTotals.length, 'day total'),
    dutySettings.openingBalances.length > 0 &&
      formatCount(dutySettings.openingBalances.length, 'opening balance'),
  ]);
  return <Banner tone="primary" title="Also restores your duty settings" message={message} />;
}

/** The review of a calendar or an export. `review` is from useReview. */
export function DutyReview({ source, review, clock }) {
  const { entries } = review;
  const isTablet = useIsTablet();
  const entrySheet = useSheet();
  const openEntry = entries.find(({ duty }) => duty.id === entrySheet.value);
  const questions = listQuestions(review);
  const results = entries
    .filter(({ change }) => change !== 'removed' && change !== 'leftOut')
    .map(({ result }) => result);
  const changeTexts = groupIntoSections(entries.filter(isChange), ({ change }) => change).map(
    ({ key, data }) => `${data.length} ${key}`,
  );

  const header = (
    <>
      {review.changes && (
        <CountCard
          count={results.length}
          caption={`${results.length === 1 ? 'duty' : 'duties'}\n${changeTexts.join(', ') || 'nothing new'}`}
          pill={describePill(results, questions.length)}
        />
      )}
      {!review.changes && !review.needsZone && (
        <Banner
          title="No duty was recognised"
          message={`Nothing is saved, and no day counts as off.${questions.length > 0 ? ' If this is your roster, say below what its events mean.' : ''}`}
        />
      )}
      <LegalityChanges review={review} />
      {source.exported && (
        <RestoredSettings exported={source.exported} homeBase={review.homeBase} />
      )}
      <Questions questions={questions} review={review} />
      <AnswerRows review={review} />
      <NotCheckedNote results={results} />
    </>
  );

  return (
    <>
      <ReviewList
        header={header}
        headerKey={questions.length}
        sections={listSections(entries, source.readAt, clock.zone)}
        keyExtractor={({ duty }) => duty.id}
        renderRow={(entry, index) => (
          <>
            {isTablet && index === 0 && (
              <View style={styles.scale}>
                <HourScale />
              </View>
            )}
            <EntryRow entry={entry} clock={clock} onPress={() => entrySheet.open(entry.duty.id)} />
          </>
        )}
      />
      {openEntry && (
        <EntrySheet entry={openEntry} review={review} clock={clock} onClose={entrySheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scale: { paddingTop: SPACING.sm },
});
