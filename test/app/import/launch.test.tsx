const SPREADSHEET_LIBRARIES = [
  'exceljs',
  'exceljs/dist/exceljs.bare.min.js',
  'fflate',
  'papaparse',
];

it('evaluates no spreadsheet library when the app is loaded', async () => {
  const evaluatedLibraries: string[] = [];
  for (const libraryName of SPREADSHEET_LIBRARIES) {
    jest.doMock(libraryName, () => evaluatedLibraries.push(libraryName));
  }

  await import('@app/App');

  expect(evaluatedLibraries).toEqual([]);
});
