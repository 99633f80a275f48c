import { useSelector } from 'react-redux';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { SectionLabel } from '../../../components/SectionLabel.js';
import { isDistantZone, lookUpAcclimatisation } from '../../../domain/ftl/acclimatisation.js';
import tables from '../../../domain/ftl/tables.json' with { type: 'json' };
import { getZoneDifferenceMinutes } from '../../../domain/time/timeZones.js';
import { selectHomeBase } from '../../../store/ftl/rosterSelectors.js';
import { formatAcclimatisation } from '../dutyText.js';
import { listElapsedOptions } from '../entry/listElapsedOptions.js';
import { ZoneRow } from '../entry/LocationSheet.js';
import { explainAcclimatisation } from './reportTexts.js';

const ELAPSED_OPTIONS = listElapsedOptions(tables.acclimatisation);

/** Shows the state that the roster gives, and lets the user give another. */
export function AcclimatisationOptions({ evaluation, onChange }) {
  const { duty, origin, startAt, acclimatisation } = evaluation;
  const homeBase = useSelector(selectHomeBase);
  const answer = duty.acclimatisation;
  const timeZone = answer?.timeZone ?? homeBase.timeZone;
  const elapsedMinutes = answer?.elapsedMinutes ?? null;
  const differenceMinutes = getZoneDifferenceMinutes(timeZone, origin.timeZone, startAt);

  const changeAnswer = (type, values) =>
    onChange({ acclimatisation: { type, timeZone: null, elapsedMinutes: null, ...values } });
  const changeOtherZone = (values) =>
    changeAnswer('otherZone', { timeZone, elapsedMinutes, ...values });

  function renderElapsedOption({ value, label }) {
    const state = lookUpAcclimatisation(differenceMinutes, value);
    return (
      <OptionRow
        key={value}
        title={label}
        subtitle={`${formatAcclimatisation({ state, referenceTimeZone: timeZone })} (${state})`}
        isSelected={value === elapsedMinutes}
        onPress={() => changeOtherZone({ elapsedMinutes: value })}
      />
    );
  }

  return (
    <>
      <SheetRows>
        {(answer || acclimatisation.state) && (
          <OptionRow
            title={
              answer
                ? 'From your roster'
                : `From your roster: ${formatAcclimatisation(acclimatisation)}`
            }
            subtitle={!answer && `${explainAcclimatisation(acclimatisation)} ORO.FTL.105(1)`}
            isSelected={!answer}
            onPress={() => onChange({ acclimatisation: null })}
          />
        )}
        <ZoneRow
          title="Last acclimatised in"
          timeZone={answer || !acclimatisation.state ? timeZone : acclimatisation.previousTimeZone}
          onChange={(value) => changeOtherZone({ timeZone: value })}
        />
      </SheetRows>
      {(answer || !acclimatisation.state) && isDistantZone(timeZone, origin.timeZone, startAt) && (
        <>
          <SectionLabel>Time since you reported there</SectionLabel>
          <SheetRows>{ELAPSED_OPTIONS.map(renderElapsedOption)}</SheetRows>
        </>
      )}
      <SectionLabel>Or choose your state</SectionLabel>
      <SheetRows>
        <OptionRow
          title="Acclimatised here"
          subtitle="Local time sets the limit"
          isSelected={answer?.type === 'local'}
          onPress={() => changeAnswer('local')}
        />
        <OptionRow
          title="Unknown state"
          subtitle="Also after moving on to another zone"
          isSelected={answer?.type === 'unknown'}
          onPress={() => changeAnswer('unknown')}
        />
      </SheetRows>
    </>
  );
}
