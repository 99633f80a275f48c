import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { describeFailure } from '../../../components/failureTexts.js';
import { InputBox } from '../../../components/InputBox.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { applyChange, findMetarFailure } from '../../../domain/holdover/conditionChanges.js';
import { findMetars, MAX_TEXT_LENGTH } from '../../../domain/holdover/metar/findMetars.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { changeConditions } from '../../../store/holdover/holdoverThunks.js';
import { OptionSection } from '../inputs/OptionSection.js';
import { DEFAULT_PERIOD, PeriodControl } from '../inputs/VisibilityOptions.js';
import { WeatherOptions } from '../inputs/WeatherOptions.js';
import { METAR_FAILURE_TEXTS } from './metarFailureTexts.js';
import { MetarPreview } from './MetarPreview.js';
import { MetarReport } from './MetarReport.js';

/** Confirms a pasted or typed METAR, with the pilot's weather where the guidance is silent. */
export function MetarSheet({ holdover, pastedText, onClose }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const [typedText, setTypedText] = useState(null);
  const [selectedText, setSelectedText] = useState(null);
  const [period, setPeriod] = useState(holdover.snowVisibility?.period ?? DEFAULT_PERIOD);

  const text = typedText ?? pastedText;
  const { reports = [], failure: textFailure } = useMemo(() => findMetars(text), [text]);
  const report =
    reports.length === 1
      ? reports[0]
      : reports.find((candidate) => candidate.text === selectedText);
  const needsStation = reports.length > 1 && !report;
  const failure = report ? findMetarFailure(holdover, report, now) : textFailure;
  const metar = { report, period };
  const conditions = report && applyChange(holdover, { metar }, now);
  const isUsable = Boolean(report) && !failure;
  const needsSelection =
    isUsable && conditions.inputs.weatherCondition === null && conditions.inputs.oatC !== null;

  function submitMetar(weatherChange) {
    dispatch(changeConditions({ metar, ...weatherChange }));
    onClose();
  }

  const applyButton = (
    <Button label="Use this METAR" disabled={!isUsable} onPress={() => submitMetar()} />
  );
  return (
    <Sheet
      title="Weather from a METAR"
      hasChanges={Boolean(typedText)}
      footer={!needsSelection && !needsStation && applyButton}
      onClose={onClose}
    >
      {(typedText !== null || textFailure) && (
        <InputBox
          aria-label="METAR text"
          placeholder="Type or paste the METAR"
          multiline
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_TEXT_LENGTH}
          value={typedText ?? ''}
          onChangeText={setTypedText}
        />
      )}
      {failure && <Banner {...describeFailure(failure, METAR_FAILURE_TEXTS)} />}
      {needsStation && (
        <OptionSection label="Select your airport">
          {reports.map((candidate) => (
            <ListRow
              key={candidate.text}
              title={candidate.station ?? 'No station'}
              titleWeight="medium"
              subtitle={candidate.text}
              onPress={() => setSelectedText(candidate.text)}
            />
          ))}
        </OptionSection>
      )}
      {report && (
        <MetarReport
          conditions={conditions}
          actionLabel="Edit"
          onPressAction={() => setTypedText(text)}
        />
      )}
      {isUsable && conditions.snowVisibility && (
        <PeriodControl value={period} onChange={setPeriod} />
      )}
      {needsSelection && (
        <WeatherOptions conditions={conditions} onSelect={submitMetar} onChangePeriod={setPeriod} />
      )}
      {isUsable && !needsSelection && <MetarPreview holdover={holdover} conditions={conditions} />}
    </Sheet>
  );
}
