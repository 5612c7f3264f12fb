import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

type Role = Parameters<Page['getByRole']>[0];

export interface SharedFile {
  name: string;
  text: string;
}

/** Drives the preview as a user does: by role and label. */
export class AppPage {
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly commonParameters: Record<string, string> = {},
  ) {}

  /** `parameters` select the preview's sample records and stand-in outcomes. */
  async openApp(parameters: Record<string, string> = {}): Promise<void> {
    const query = new URLSearchParams({ api: API_URL, ...this.commonParameters, ...parameters });
    await this.page.goto(`${PREVIEW_URL}/?${query}`);
  }

  async openFreshInstall(parameters?: Record<string, string>): Promise<void> {
    await this.openApp(parameters);
    await this.tapButton('I understand');
  }

  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  /** A figure with its caption, such as "Full tank: 640 fl oz". */
  async expectFigures(...labels: string[]): Promise<void> {
    for (const label of labels) await expect(this.getControl('group', label)).toBeVisible();
  }

  async tapControl(role: Role, name: string | RegExp): Promise<void> {
    this.tapCount += 1;
    await this.getControl(role, name).click();
  }

  async tapButton(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.tapControl('button', name);
  }

  async openTab(name: string): Promise<void> {
    await this.tapControl('tab', name);
  }

  async fillFields(values: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(values)) {
      await this.page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .last()
        .fill(text);
    }
  }

  /** Starts and ends on the Mix tab. */
  async pickProducts(...names: string[]): Promise<void> {
    await this.tapButton('Add products');
    for (const name of names) {
      await this.fillFields({ 'Search products': name });
      await this.tapControl('checkbox', name);
    }
    await this.tapButton('Show mixing order');
  }

  async selectRateUnit(productName: string, unit: string): Promise<void> {
    await this.page.getByRole('button', { name: `Rate of ${productName}, unit` }).click();
    await this.tapControl('radio', unit);
  }

  /** The preview downloads whatever the app shares, and a PDF as its HTML. */
  async shareFile(buttonName: string): Promise<SharedFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 120_000 }),
      this.tapButton(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async pickFile(buttonName: string, { name, text }: SharedFile): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
  }
}
