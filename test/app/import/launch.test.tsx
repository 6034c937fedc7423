const SPREADSHEET_LIBRARIES = [
  '@e965/xlsx',
  '@exodus/bytes/encoding.js',
  'exceljs',
  'exceljs/dist/exceljs.bare.min.js',
  'fflate',
  'htmlparser2',
  'papaparse',
  'saxen',
];

it('evaluates no spreadsheet library when the app is loaded', async () => {
  const evaluatedLibraries: string[] = [];
  for (const libraryName of SPREADSHEET_LIBRARIES) {
    jest.doMock(libraryName, () => evaluatedLibraries.push(libraryName));
  }

  await import('@app/App');

  expect(evaluatedLibraries).toEqual([]);
});
