/** Sequences of user actions that several features share. */
import { fillFields, openTab, tapButton, tapControl } from './actions';

/** Starts and ends in the product picker. */
export async function selectProducts(...names: string[]) {
  for (const name of names) {
    await fillFields({ 'Search products': name });
    await tapControl('checkbox', name);
  }
}

/** Starts and ends on the Mix tab. */
export async function addProductsToMix(...names: string[]) {
  await tapButton('Add products');
  await selectProducts(...names);
  await tapButton('Show mixing order');
}

export async function selectRateUnit(productName: string, unit: string) {
  await tapButton(new RegExp(`^Rate of ${productName}, unit`));
  await tapControl('radio', unit);
}

export async function selectUnitSystem(name: 'US' | 'Metric') {
  await openTab('Settings');
  await tapControl('radio', name);
}

export async function openSheet(title: string) {
  await openTab('Sheets');
  await tapButton(title);
}

export async function selectSheetAction(title: string, action: string) {
  await openTab('Sheets');
  await tapButton(new RegExp(`^Actions for ${title}`), action);
}

export async function openLog(title: string) {
  await openTab('Logs');
  await tapButton(title);
}

/** Opens a draft log without a sheet. The history must be empty. */
export async function openDraftLog() {
  await openTab('Logs');
  await tapButton('Start a spray log', 'Continue without a sheet');
}

export async function startLog() {
  await openDraftLog();
  await tapButton('Start');
}

export async function startLogFromSheet(title: string) {
  await openSheet(title);
  await tapButton('Start Spray Log', 'Start');
}

/** Starts on the active log and ends on its record. */
export async function finishLog() {
  await tapButton('Finish', 'Finish log', 'Skip');
}
