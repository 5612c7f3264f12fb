import { parse } from 'papaparse';

import { fillFields, openTab, tapButton, tapControl } from '../support/actions';
import { createCompleteLog, createCornSheet } from '../support/fixtures';
import { expectFigures, expectText, listTexts } from '../support/queries';
import { renderApp } from '../support/renderApp';

async function openHistory() {
  const app = await renderApp({
    logs: [
      createCompleteLog(),
      createCompleteLog({ start: '2025-05-20T14:00:00Z', sheet: createCornSheet() }),
      createCompleteLog({
        start: '2026-06-02T14:00:00Z',
        details: {
          fieldName: 'Creek Bottom',
          customerName: 'Olson Dairy',
          areaTreatedAc: '45',
          targetPest: '',
        },
        notes: 'Skipped the waterway.',
      }),
    ],
  });
  await openTab('Logs');
  return app;
}

function listLogTitles() {
  return listTexts(/^(North 90|Creek Bottom|Home Quarter)$/);
}

async function applyFilter(role: string, name: string) {
  await tapButton('Filter logs');
  await tapControl(role, name);
  await tapButton(/^Show \d+ logs?$/);
}

describe('log list', () => {
  it('sorts the newest first', async () => {
    await openHistory();

    expect(listLogTitles()).toEqual(['North 90', 'Creek Bottom', 'Home Quarter']);
  });

  it('groups by month with area totals', async () => {
    await openHistory();

    expect(listTexts(/^\w+ 202\d$|^\d logs? · /)).toEqual([
      'June 2026',
      '2 logs · 135 ac',
      'May 2025',
      '1 log · 160 ac',
    ]);
  });

  it.each([
    ['olson', 'Creek Bottom'],
    ['waterway', 'Creek Bottom'],
    ['atrazine', 'Home Quarter'],
  ])('narrows to the search "%s"', async (query, expectedTitle) => {
    await openHistory();

    await fillFields({ 'Search logs': query });

    expect(listLogTitles()).toEqual([expectedTitle]);
  });

  it.each([
    ['2025', 'checkbox', 'Home Quarter'],
    ['Olson Dairy', 'checkbox', 'Creek Bottom'],
    ['AAtrex 4L', 'checkbox', 'Home Quarter'],
    ['Restricted use', 'switch', 'Home Quarter'],
    ['Details missing', 'switch', 'Creek Bottom'],
  ])('narrows to the filter "%s"', async (name, role, expectedTitle) => {
    await openHistory();

    await applyFilter(role, name);

    expect(listLogTitles()).toEqual([expectedTitle]);
  });

  it('narrows to an inclusive date range', async () => {
    await openHistory();

    await tapButton('Filter logs');
    await fillFields({ 'From date': '2026-06-02', 'To date': '2026-06-02' });
    await tapButton('Show 1 log');

    expect(listLogTitles()).toEqual(['Creek Bottom']);
  });

  it('clears a filter from its chip', async () => {
    await openHistory();
    await applyFilter('checkbox', 'Creek Bottom');

    await tapButton('Clear filter: Creek Bottom');

    expect(listLogTitles()).toHaveLength(3);
  });
});

describe('export', () => {
  it('puts the filtered records and their product totals in one PDF', async () => {
    const { device } = await openHistory();
    await applyFilter('checkbox', '2026');

    await tapButton('Export records', 'Share…');

    const [{ name, html }] = device.files.pdfs;
    expect(name).toBe('Application records 2026-06-02 to 2026-06-09.pdf');
    expect(html).toMatch(/Product totals.*33 gal 3 qt.*Creek Bottom.*North 90/s);
    expect(html).not.toContain('Home Quarter');
  });

  it('writes a CSV row for each product applied', async () => {
    const { device } = await openHistory();

    await tapButton('Export records');
    await tapControl('radio', 'Spreadsheet (CSV)');
    await tapButton('E-mail');

    const { data } = parse<Record<string, string>>(device.files.textFiles[0].text, {
      header: true,
      skipEmptyLines: true,
    });
    expect(data.map((row) => `${row.Date} ${row.Product}`)).toEqual([
      '2025-05-20 AAtrex 4L',
      '2026-06-02 Select Max',
      '2026-06-02 Enlist One',
      '2026-06-09 Select Max',
      '2026-06-09 Enlist One',
    ]);
  });

  it('excludes a deleted log', async () => {
    await openHistory();

    await tapButton('Home Quarter', 'Delete log', 'Delete', 'Export records');

    expectFigures('Finished records: 2', 'Area treated: 135 ac');
  });

  it('says when the filter leaves nothing to export', async () => {
    await openHistory();
    await fillFields({ 'Search logs': 'orchard' });

    await tapButton('Export records');

    expectText('Nothing to export');
  });

  it('splits a PDF of more than 300 records into parts', async () => {
    const { device } = await renderApp({
      logs: Array.from({ length: 301 }, () => createCompleteLog()),
    });
    await openTab('Logs');
    await tapButton('Export records');

    await tapControl('radio', 'Part 2 of 2');
    await tapButton('E-mail');

    expect(device.sharing.emails).toMatchObject([
      { message: { body: 'The attached file holds 1 application record.' } },
    ]);
  });
});
