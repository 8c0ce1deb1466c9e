// Sharing documents, through the real routes on each phone.
import fs from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readLastMessage } from '../../../src/data/messages/messageLog.js';
import { runRead } from '../../../src/state/database.js';
import { useErrorLog } from '../../../src/state/errorLog.js';
import { expectFigure, expectText, openApp, tap } from '../../phone/app.js';
import { onDisk } from '../../phone/disk.js';
import { localeOn, overdueDatabase } from '../../support/messages.js';

test('a receipt is shared as an A5 file with a plain name, after a failed print is owned up to', async () => {
  await openApp({ database: await overdueDatabase(), path: '/student/1' });
  await tap('Add payment');
  await tap('Save Rs 1,500 cash');
  const fault = new Error('An error occurred while writing PDF data');
  printToFileAsync.mockRejectedValueOnce(fault);
  await tap('Share receipt');
  await expectText(/The PDF could not be made or shared/);
  expect(shareAsync).not.toHaveBeenCalled();
  expect(await runRead(readLastMessage, 1)).toBeNull();
  expect(useErrorLog.getState().entries[0].text).toMatch(/pdfFailed[^]*Caused by Error/);

  await tap('OK');
  await tap('Share receipt');
  const file = onDisk('cache', 'outgoing', 'Fee receipt - 1 - Ali.pdf');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(shareAsync.mock.lastCall).toMatchObject([
    `file://${file}`,
    { mimeType: 'application/pdf' },
  ]);
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 420, height: 595 });
  expect(localeOn(fs.readFileSync(file, 'utf8'))).toMatch('One Thousand Five Hundred Rupees only');
});

test('an Urdu report is shared on A4 with its font inside', async () => {
  await openApp({ database: await overdueDatabase(), path: '/reports', language: 'ur', pro: true });
  await expectFigure(/^کل فیس.*1,500/);
  await tap('پی ڈی ایف بھیجیں');
  await waitFor(() =>
    expect(shareAsync.mock.lastCall[0]).toMatch('/ماہانہ رپورٹ - فروری 2027.pdf'),
  );
  const [{ html, width, height }] = printToFileAsync.mock.lastCall;
  expect([width, height]).toEqual([595, 842]);
  expect(html).toContain(`data:font/ttf;base64,${btoa('bundled')}`);
});
