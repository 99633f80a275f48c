import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { TwoColumnBody } from '../../../components/ScreenBody.js';
import { TEMPERATURE_MAX_AGE_MS } from '../../../domain/altitude/approach.js';
import { calculateColdCorrection } from '../../../domain/altitude/calculateColdCorrection.js';
import { formatSignedNumber } from '../../../domain/text/formatNumber.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { setAerodromeTemperature } from '../../../store/altitude/approachThunks.js';
import {
  selectApproach,
  selectTemperatureEntry,
} from '../../../store/altitude/coldCorrectionSlice.js';
import { useInputAge } from '../useInputAge.js';
import { AerodromeInputs } from './AerodromeInputs.js';
import { CorrectionTable } from './CorrectionTable.js';
import { LIMITATION_TEXTS } from './limitationTexts.js';
import { PublishedAltitudeSheet } from './PublishedAltitudeSheet.js';

/** Returns what the pilot must enter before any correction is shown, or null. */
function describeMissingInputs({ elevationFeet }, temperatureAge) {
  if (temperatureAge?.ageMs > TEMPERATURE_MAX_AGE_MS) {
    return 'The temperature is too old. Enter the current one.';
  }
  const names = [!temperatureAge && 'temperature', elevationFeet === null && 'elevation'].filter(
    Boolean,
  );
  return names.length > 0 ? `Enter the aerodrome ${names.join(' and ')} to see what to fly.` : null;
}

function WarmAirBanner({ temperatureC }) {
  const dispatch = useDispatch();
  const reverseSign = () => dispatch(setAerodromeTemperature(-temperatureC));
  return (
    <Banner
      title={`Nothing to add at ${formatSignedNumber(temperatureC)} °C`}
      message="Only air colder than ISA needs a correction. Is the minus sign missing?"
      actions={[{ label: `Use ${formatSignedNumber(-temperatureC)} °C`, onPress: reverseSign }]}
    />
  );
}

export function ColdCorrectionView() {
  const approach = useSelector(selectApproach);
  const temperatureEntry = useSelector(selectTemperatureEntry);
  const temperatureAge = useInputAge(temperatureEntry);
  const altitudeSheet = useSheet();

  const { elevationFeet, altitudes } = approach;
  const temperatureC = temperatureEntry?.value.temperatureC ?? null;
  const missingInputsText = describeMissingInputs(approach, temperatureAge);
  const rows = altitudes.map((altitude) => ({
    altitude,
    ...(!missingInputsText &&
      calculateColdCorrection({ elevationFeet, temperatureC, altitudeFeet: altitude.feet })),
  }));
  const limitations = [...new Set(rows.map(({ limitation }) => limitation))].filter(Boolean);
  const isWarm =
    temperatureC > 0 &&
    rows.some(
      ({ altitude, correctionFeet }) => altitude.feet > elevationFeet && correctionFeet === 0,
    );

  const resultBanners = (
    <>
      {isWarm && <WarmAirBanner temperatureC={temperatureC} />}
      {limitations.map((limitation) => (
        <Banner key={limitation} message={LIMITATION_TEXTS[limitation].message} />
      ))}
    </>
  );
  const methodNote = (
    <AppText variant="caption" color="textSecondary">
      The formula of ICAO Doc 8168, rounded up to 10 ft. A sea level table gives more at a high
      aerodrome. Follow your operator’s procedure for which altitudes to correct, and tell ATC.
    </AppText>
  );
  const inputs = (
    <AerodromeInputs
      approach={approach}
      temperatureC={temperatureC}
      temperatureAge={temperatureAge}
    />
  );

  return (
    <>
      <TwoColumnBody
        primary={
          <>
            {missingInputsText && rows.length > 0 && <Banner message={missingInputsText} />}
            <CorrectionTable rows={rows} onEdit={altitudeSheet.open} />
            {resultBanners}
          </>
        }
        secondary={
          <>
            {inputs}
            {methodNote}
          </>
        }
      />
      {altitudeSheet.isOpen && (
        <PublishedAltitudeSheet altitude={altitudeSheet.value} onClose={altitudeSheet.close} />
      )}
    </>
  );
}
