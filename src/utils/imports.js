import { formatInteger } from './numbers';

export function isImportActive(progress) {
  return progress?.status === 'running' || progress?.status === 'downloading_photos';
}

/** Counts the rows that an import acts on. An unchanged row counts if it has photos to retry. */
export function countImportableRows(rows) {
  return rows.filter(
    ({ action, newPhotoCount }) => action === 'create' || action === 'update' || newPhotoCount > 0,
  ).length;
}

export function countRowsByAction(rows) {
  const countsByAction = { create: 0, update: 0, unchanged: 0, error: 0 };
  for (const { action } of rows) {
    countsByAction[action] += 1;
  }
  return countsByAction;
}

export function hasCheckDigitErrors(rows) {
  return rows.some((row) => row.errors.some((error) => error.code === 'check_digit'));
}

/**
 * Returns `columnMapping` with `column` as the source of `fieldName`; null ignores the column. The
 * field that the column supplied is left out, or the server would pick another column for it.
 */
export function assignColumn(columnMapping, column, fieldName) {
  return {
    ...columnMapping,
    ...(column.fieldName && { [column.fieldName]: null }),
    ...(fieldName && { [fieldName]: column.header }),
  };
}

/** Returns "12 new · 3 changed · 1 skipped", with a no-break space after each count. */
export function formatImportResult({ createdCount, updatedCount, unchangedCount, errorCount }) {
  return [
    [createdCount, 'new'],
    [updatedCount, 'changed'],
    [unchangedCount, 'unchanged'],
    [errorCount, 'skipped'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, outcome]) => `${formatInteger(count)}\u00A0${outcome}`)
    .join(' · ');
}

export function formatImportError({ column, message }) {
  return column ? `${column}: ${message}` : message;
}
