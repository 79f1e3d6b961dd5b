import { screen } from '@testing-library/react-native';
import { readAircraftFile, writeAircraftFile } from '@turboprop/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import report from '../../../../test-data/report-v1.json';
import { aircraftRecord } from './support/aircraft.ts';
import { renderApp, tap } from './support/render-app.tsx';

// The system's own sheets. Files are the library's real classes, over its in-memory disk.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

const picks = (asset) =>
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
const shared = () => new File(shareAsync.mock.lastCall[0]);

test('the file picker imports, after a cancel, a file too large and one that has gone', async () => {
  await renderApp({ path: 'aircraft' });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Import');
  expect(screen.queryByText(/could not be read|^Imported/)).toBeNull();

  picks({ name: 'film.mov', uri: 'file:///mock/cache/film.mov', size: 2 ** 30 });
  await tap('Import');
  await screen.findByText(/^film.mov is larger than/);
  picks({ name: 'gone.json', uri: 'file:///mock/cache/gone.json', size: 10 });
  await tap('Import');
  await screen.findByText('The file could not be read.');

  const { uri, size } = cached('picked', writeAircraftFile([aircraftRecord({ name: 'Zürich 1' })]));
  picks({ name: 'fleet.json', uri, size });
  await tap('Import');
  expect(await screen.findByRole('button', { name: 'More for Zürich 1' })).toBeOnTheScreen();
});

test('an export reaches the share sheet as a file that imports again, also the second time', async () => {
  const aircraft = aircraftRecord();
  await renderApp({ path: 'aircraft', records: { aircraft: [aircraft] } });
  shareAsync.mockClear();
  await tap('Export all');
  await tap('Export all');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('application/json');
  expect(readAircraftFile(await shared().bytes(), new Date()).data.aircraft).toEqual([
    { ...aircraft, updatedAt: expect.any(String) },
  ]);
});

test('a report’s PDF is named, replaces the last one, and a failed print says so', async () => {
  await renderApp({ path: `reports/${report.id}`, records: { report: [report] }, online: false });
  await tap('Share');
  printToFileAsync.mockRejectedValueOnce(new Error('No web view'));
  await tap('PDF');
  await screen.findByText('The file could not be saved.');

  for (const content of ['first', 'second']) {
    printToFileAsync.mockImplementationOnce(async () => ({
      uri: cached('print.pdf', content).uri,
    }));
    await tap('PDF');
    expect([shared().name, await shared().text()]).toEqual([
      'KTEB-to-KBOS-2027-01-06.pdf',
      content,
    ]);
  }
  expect(shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(screen.queryByText('The file could not be saved.')).toBeNull();
});
