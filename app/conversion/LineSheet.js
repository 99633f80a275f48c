import { FormikProvider, useFormik } from 'formik';
import { useMemo } from 'react';
import { object, string } from 'yup';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { SheetRows } from '../../components/RowGroup.js';
import { SelectRow } from '../../components/SelectRow.js';
import { Sheet } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { editLine, listScopeEnds } from '../../domain/conversion/editRows.js';
import { CONTAINER_TYPES, getFullText } from '../../domain/conversion/rows.js';
import { getTypeTitle } from './LineResult.js';
import { formatSource } from './ReviewLine.js';
import { formatLocation } from './sourceDefectTexts.js';

const USUAL_TYPES = [
  'step',
  'text',
  'heading',
  'title',
  'condition',
  'memory',
  'note',
  'caution',
  'warning',
];
const WORDLESS_TYPES = ['memory', 'deferred', 'image', 'trimCalculator'];
// An option sheet is not virtualised.
const MAX_SCOPE_END_COUNT = 100;

const lineSchema = object({
  text: string()
    .trim()
    .when('type', ([type], schema) =>
      WORDLESS_TYPES.includes(type) ? schema : schema.required('Enter the words of this line.'),
    ),
});

/** Edits `row`, one of `rows`. `type` preselects another type. A title can only be renamed. */
export function LineSheet({ row, type = row.type, rows, onChangeRows, onClose }) {
  const isTitle = row.type === 'title';
  const scope = useMemo(() => listScopeEnds(rows, row.id), [rows, row.id]);

  function applyChanges(changes) {
    onChangeRows(editLine(rows, row.id, changes));
    onClose();
  }

  const form = useFormik({
    initialValues: {
      type,
      text: row.text,
      response: row.response,
      role: row.role,
      lastRowId: scope.lastRowId,
    },
    validationSchema: lineSchema,
    onSubmit: (values) => applyChanges({ ...values, isOmitted: false }),
  });
  const { values } = form;
  const isContainer = CONTAINER_TYPES.includes(values.type);
  const isStep = values.type === 'step';

  const footer = (
    <>
      <Button
        label={row.isOmitted ? 'Put back' : 'Save'}
        disabled={isContainer && !values.lastRowId}
        onPress={form.submitForm}
      />
      {!row.isOmitted && !isTitle && (
        <Button
          label="Leave out this line"
          variant="secondary"
          onPress={() => applyChanges({ isOmitted: true })}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={isTitle ? 'Rename' : 'Edit line'}
      hasChanges={form.dirty}
      footer={footer}
      onClose={onClose}
    >
      <AppText variant="caption" color="textSecondary">
        {[formatLocation(row.location), formatSource(row)].filter(Boolean).join(': ')}
      </AppText>
      {!isTitle && (
        <SheetRows>
          <SelectRow
            title="Type"
            options={[...new Set([...USUAL_TYPES, row.type])].map((value) => ({
              value,
              label: getTypeTitle(value),
            }))}
            value={values.type}
            onChange={(value) => form.setFieldValue('type', value)}
          />
          {isContainer && (
            <SelectRow
              title="Last line under it"
              options={scope.rows.slice(0, MAX_SCOPE_END_COUNT).map((lastRow, index) => ({
                value: lastRow.id,
                label: `${index + 1} · ${getFullText(lastRow) || getTypeTitle(lastRow.type)}`,
              }))}
              value={values.lastRowId}
              onChange={(value) => form.setFieldValue('lastRowId', value)}
            />
          )}
        </SheetRows>
      )}
      <FormikProvider value={form}>
        <TextField
          name="text"
          label={isStep ? 'Challenge' : 'Text'}
          multiline={!isStep && !isTitle}
          autoCorrect={false}
        />
        {(isStep || Boolean(row.response || values.response)) && (
          <TextField name="response" label="Response" autoCorrect={false} />
        )}
        {(isStep || Boolean(row.role || values.role)) && (
          <TextField name="role" label="Role" autoCorrect={false} />
        )}
      </FormikProvider>
    </Sheet>
  );
}
