import { FormikProvider, useFormik } from 'formik';
import { Button } from '../../../components/Button.js';
import { SheetRows } from '../../../components/RowGroup.js';
import { Sheet } from '../../../components/Sheet.js';
import { TextField } from '../../../components/TextField.js';
import { parseRoute } from '../../../domain/airports/airports.js';
import { applyRoute, replaceSectors } from '../../../domain/ftl/editSectors.js';
import { MAX_SECTOR_COUNT } from '../../../domain/ftl/sectors.js';
import { formatRoute } from '../dutyText.js';
import { AirportZoneRow } from '../entry/LocationSheet.js';

const MAX_ROUTE_LENGTH = 100;

function findRouteError({ codes, failure }) {
  if (failure) return `“${failure.word}” is not an IATA or ICAO code.`;
  if (codes.length === 1) return 'Add the airport where you arrive.';
  return codes.length > MAX_SECTOR_COUNT + 1
    ? `A duty holds at most ${MAX_SECTOR_COUNT} sectors.`
    : undefined;
}

/** Edits the airports of `duty`. An empty route starts with the `suggestedCode`. */
export function RouteSheet({ duty, suggestedCode, onChange, onClose }) {
  const form = useFormik({
    initialValues: {
      route: formatRoute(duty.sectors) || (suggestedCode ? `${suggestedCode} ` : ''),
    },
    validate({ route }) {
      const error = findRouteError(parseRoute(route));
      return error ? { route: error } : {};
    },
    onSubmit({ route }) {
      onChange(replaceSectors(duty, applyRoute(duty.sectors, parseRoute(route).codes)));
      onClose();
    },
  });
  // The last word may still be unfinished.
  const { codes = [] } = parseRoute(form.values.route.replace(/\b\w{1,2}$/, ''));

  return (
    <Sheet
      title="Route"
      hasChanges={form.dirty}
      onClose={onClose}
      footer={<Button label="Done" onPress={form.submitForm} />}
    >
      <FormikProvider value={form}>
        <TextField
          autoFocus
          name="route"
          label="Airports in order"
          hint="IATA or ICAO codes, such as VIE CDG VIE"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_ROUTE_LENGTH}
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <SheetRows>
        {[...new Set(codes)].map((code) => (
          <AirportZoneRow key={code} airportCode={code} />
        ))}
      </SheetRows>
    </Sheet>
  );
}
