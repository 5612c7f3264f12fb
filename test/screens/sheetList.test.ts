import { fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { fillFields, openTab, tapButton } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { createCornSheet, createSoybeanSheet } from '../support/fixtures';
import { selectSheetAction } from '../support/flows';
import { expectText, getButton, listTexts } from '../support/queries';
import { renderApp } from '../support/renderApp';

function listSheetTitles() {
  return listTexts(/^\w+ post$/);
}

describe('sheet list', () => {
  async function openSheetList() {
    const app = await renderApp({ sheets: [createSoybeanSheet(), createCornSheet()] });
    await openTab('Sheets');
    return app;
  }

  /** The pan gesture runs on the UI thread, so this emits the event that ends it. */
  function swipeFirstRow() {
    return dispatchEvent(() =>
      fireEvent(screen.UNSAFE_getAllByType(Swipeable)[0], 'swipeableOpen'),
    );
  }

  it('lists the name, field and date of each sheet, newest first', async () => {
    await openSheetList();

    expect(listSheetTitles()).toEqual(['Soybean post', 'Corn post']);
    expect(getButton('Soybean post')).toHaveTextContent(/North 90.*Jun 9, 2026/);
  });

  it.each(['corn', 'home quarter', 'aatrex'])('finds a sheet by "%s"', async (query) => {
    await openSheetList();

    await fillFields({ 'Search sheets': query });

    expect(listSheetTitles()).toEqual(['Corn post']);
  });

  it('deletes a swiped sheet after a confirmation', async () => {
    const app = await openSheetList();

    await swipeFirstRow();
    expectText('Delete Soybean post?');
    await tapButton('Delete sheet');

    expect(listSheetTitles()).toEqual(['Corn post']);
    expect(await app.readStoredSheets()).toMatchObject([{ name: 'Corn post' }]);
  });

  it('keeps the sheet when the deletion is canceled', async () => {
    await openSheetList();

    await selectSheetAction('Soybean post', 'Delete');
    await tapButton('Cancel');

    expect(listSheetTitles()).toEqual(['Soybean post', 'Corn post']);
  });

  it('moves a sheet to the top when it is saved', async () => {
    await openSheetList();

    await tapButton('Corn post');
    await fillFields({ 'Field size': '150' });
    await tapButton('Save', 'Back');

    expect(listSheetTitles()).toEqual(['Corn post', 'Soybean post']);
  });
});
