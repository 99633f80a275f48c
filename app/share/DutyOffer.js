import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { getWorkStartAt } from '../../domain/ftl/dutyTimes.js';
import { selectDutySettings } from '../../store/ftl/dutySettingsSlice.js';
import { chooseCrewType } from '../../store/ftl/dutyThunks.js';
import { selectDutyOfferOutcome } from '../../store/share/dutyOfferSelectors.js';
import { selectNeedsRoleForOffer } from '../../store/share/shareSelectors.js';
import { CREW_TYPE_OPTIONS } from '../ftl/dutyText.js';
import { RULE_TEXTS } from '../ftl/findings/findingTexts.js';
import { useDutyClocks } from '../ftl/useDutyClocks.js';
import { listDutyRows } from './dutyRows.js';
import { RestOffer } from './RestOffer.js';
import { SummaryList } from './SummaryList.js';

function RoleQuestion() {
  const dispatch = useDispatch();
  const { crewType } = useSelector(selectDutySettings);
  return (
    <>
      <View>
        <SectionLabel>What is your role?</SectionLabel>
        <AppText variant="caption" color="textSecondary">
          Pilots and cabin crew can have different limits.
        </AppText>
      </View>
      <SegmentedControl
        label="Your role"
        options={CREW_TYPE_OPTIONS}
        value={crewType}
        onChange={(value) => dispatch(chooseCrewType(value))}
      />
    </>
  );
}

function describeEffect({ ownDuty, isLimitLonger, needsConfirmation }) {
  const scopeText = ownDuty ? 'Your personal details stay.' : 'Your other duties stay.';
  if (isLimitLonger) return `${scopeText} Your limit would be later, so you confirm them again.`;
  return needsConfirmation
    ? `${scopeText} Your limit shows once you confirm your details.`
    : scopeText;
}

function FindingsBanner({ title, tone, findings, duty, clock }) {
  const sentences = findings.map(({ result, finding }) => {
    const owner =
      result.duty.id === duty.id ? 'Your' : `On ${clock.formatDay(result.startAt)}, your`;
    return `${RULE_TEXTS[finding.rule].getTitle(finding, owner)}.`;
  });
  return sentences.length > 0 && <Banner tone={tone} title={title} message={sentences.join(' ')} />;
}

function DutySummary({ outcome, sharedDuty }) {
  const { duty, ownDuty, clearedFindings, newFindings } = outcome;
  const clock = useDutyClocks({ duty }).report;
  const findingProps = { duty, clock };

  return (
    <>
      <Banner
        tone="primary"
        title={ownDuty ? 'Updates your duty' : 'Adds a duty'}
        message={describeEffect(outcome)}
      />
      <FindingsBanner
        title="Accept only if this is no longer true"
        findings={clearedFindings}
        {...findingProps}
      />
      <FindingsBanner
        tone="warning"
        title="With this share"
        findings={newFindings}
        {...findingProps}
      />
      <SummaryList
        title={`${clock.formatDay(getWorkStartAt(duty))} · ${clock.fullLabel}`}
        rows={listDutyRows(outcome, sharedDuty ?? duty, clock)}
      />
    </>
  );
}

/** The user's duty and crew rest as accepting `offer` would leave them. */
export function DutyOffer({ offer }) {
  const outcome = useSelector(selectDutyOfferOutcome);
  const [asksRole] = useState(useSelector(selectNeedsRoleForOffer));

  return (
    <>
      {asksRole && <RoleQuestion />}
      {outcome.duty && <DutySummary outcome={outcome} sharedDuty={offer.duty} />}
      <RestOffer outcome={outcome} sharedPlan={offer.restPlan} />
    </>
  );
}
