import { assignColumn, countImportableRows, formatImportResult } from './imports';

test('counts an unchanged row that has photos to retry as importable', () => {
  const rows = [
    { action: 'unchanged', newPhotoCount: 2 },
    { action: 'unchanged', newPhotoCount: 0 },
    { action: 'error', newPhotoCount: 0 },
  ];

  expect(countImportableRows(rows)).toBe(1);
});

test('leaves out the field that a reassigned column supplied', () => {
  const column = { header: 'MSRP', fieldName: 'msrp' };

  expect(assignColumn({}, column, 'listPrice')).toEqual({ msrp: null, listPrice: 'MSRP' });
});

test('keeps earlier choices when a column is ignored', () => {
  const column = { header: 'Invoice', fieldName: 'dealerCost' };

  expect(assignColumn({ listPrice: 'Ask' }, column, null)).toEqual({
    listPrice: 'Ask',
    dealerCost: null,
  });
});

test('omits zero counts from the result of an import', () => {
  const progress = { createdCount: 1200, updatedCount: 0, unchangedCount: 0, errorCount: 1 };

  expect(formatImportResult(progress)).toBe('1,200\u00A0new · 1\u00A0skipped');
});
