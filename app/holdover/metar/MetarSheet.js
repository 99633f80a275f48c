import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { describeFailure } from '../../../components/failureTexts.js';
import { InputBox } from '../../../components/InputBox.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';
import {
  applyConditionChange,
  findMetarFailure,
} from '../../../domain/holdover/conditionChanges.js';
import { findMetars, MAX_TEXT_LENGTH } from '../../../domain/holdover/metar/findMetars.js';
import { MINUTE_MS } from '../../../domain/time/units.js';
import { useCurrentTime } from '../../../hooks/useCurrentTime.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { changeConditions } from '../../../store/holdover/holdoverThunks.js';
import { OptionSection } from '../inputs/OptionSection.js';
import { DEFAULT_PERIOD, PeriodControl } from '../inputs/VisibilityOptions.js';
import { WeatherOptions } from '../inputs/WeatherOptions.js';
import { formatWeatherTitle, TemperatureSheet } from '../inputs/WeatherSheet.js';
import { METAR_FAILURE_TEXTS } from './metarFailureTexts.js';
import { MetarPreview } from './MetarPreview.js';
import { MetarReport } from './MetarReport.js';

/**
 * Confirms a pasted or typed METAR. The pilot selects the weather where the guidance is silent, and
 * also enters the temperature when no report can be used.
 */
export function MetarSheet({ holdover, pastedText, onClose }) {
  const dispatch = useDispatch();
  const now = useCurrentTime(MINUTE_MS);
  const temperatureSheet = useSheet();
  const [typedText, setTypedText] = useState(null);
  const [selectedText, setSelectedText] = useState(null);
  const [confirmedReport, setConfirmedReport] = useState(null);
  const [manualOatC, setManualOatC] = useState(null);
  const [period, setPeriod] = useState(holdover.snowVisibility?.period ?? DEFAULT_PERIOD);

  const text = typedText ?? pastedText;
  const { reports = [], failure: textFailure } = useMemo(() => findMetars(text), [text]);
  const report =
    reports.length === 1
      ? reports[0]
      : reports.find((candidate) => candidate.text === selectedText);
  const needsStation = reports.length > 1 && !report;
  const metar = { report, period, isConfirmedCurrent: report === confirmedReport };
  const failure = report ? findMetarFailure(holdover, metar, now) : textFailure;
  const conditions = report && applyConditionChange(holdover, { metar }, now);
  const isUsable = Boolean(report) && !failure;
  const needsSelection =
    isUsable && conditions.inputs.weatherCondition === null && conditions.inputs.oatC !== null;

  function submitChange(change) {
    dispatch(changeConditions(change));
    onClose();
  }

  const submitMetar = (weatherChange) => submitChange({ metar, ...weatherChange });

  if (manualOatC !== null) {
    const inputs = { oatC: manualOatC, weatherCondition: null };
    return (
      <Sheet title={formatWeatherTitle(manualOatC)} hasChanges onClose={onClose}>
        <WeatherOptions
          conditions={applyConditionChange(holdover, { inputs }, now)}
          onSelect={(change) =>
            submitChange({ ...change, inputs: { ...inputs, ...change.inputs } })
          }
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      {failure && <Button label="Enter the weather" onPress={temperatureSheet.open} />}
      {isUsable && <Button label="Use this METAR" onPress={() => submitMetar()} />}
    </>
  );
  const confirmAction = {
    label: 'Checked, still the same',
    onPress: () => setConfirmedReport(report),
  };
  return (
    <Sheet
      title="Weather from a METAR"
      hasChanges={Boolean(typedText)}
      footer={!needsSelection && !needsStation && footer}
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
      {failure && (
        <Banner
          {...describeFailure(failure, METAR_FAILURE_TEXTS)}
          actions={failure.code === 'metarTooOld' ? [confirmAction] : []}
        />
      )}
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
          actionLabel={typedText === null && 'Edit'}
          onPressAction={() => setTypedText(text)}
        />
      )}
      {isUsable && conditions.snowVisibility && (
        <PeriodControl value={period} onChange={setPeriod} />
      )}
      {needsSelection && (
        <WeatherOptions conditions={conditions} onSelect={submitMetar} onChangePeriod={setPeriod} />
      )}
      {isUsable && !needsSelection && (
        <MetarPreview holdover={holdover} conditions={conditions} now={now} />
      )}
      {temperatureSheet.isOpen && (
        <TemperatureSheet oatC={null} onSubmit={setManualOatC} onClose={temperatureSheet.close} />
      )}
    </Sheet>
  );
}
