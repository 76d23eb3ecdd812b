import type { Locator, Page } from 'playwright-core';

import type { ExportDestination, Permission } from '../../../dev/preview/src/preview-controls';
import type { Translate } from './create-translator';
import { encodeInputSources, type InputSource, type NamedBuffer, readInputSource } from './input-source';

const CONTROL_SELECTOR = [
  ...['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'menuitem', 'option'].map((role) => `[role=${role}]`),
  'button',
  'a[href]',
].join(',');
/** react-native-web leaves the screens below the top one in the document, marked `aria-hidden`. */
const UNCOVERED_SELECTOR = ':not([aria-hidden=true] *)';

/** One installation of the app in a browser context of its own. */
export class PreviewApp {
  /** `METHOD url` of each HTTP request since launch or `setOffline`, except those for the preview's own files. */
  readonly requests: string[] = [];
  /** Uncaught exceptions and unhandled rejections. */
  readonly pageErrors: string[] = [];

  constructor(
    readonly page: Page,
    readonly t: Translate,
    readonly apiUrl: string,
    previewUrl: string,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
    page.context().on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(previewUrl)) this.requests.push(`${request.method()} ${url}`);
    });
  }

  /**
   * Returns the control whose accessibility label or text is `name`; if there is none, the one whose label or text
   * contains `name`. Of several matches it returns the last, which is the topmost.
   */
  async findControl(name: string): Promise<Locator> {
    const { page } = this;
    const controls = page.locator(`:is(${CONTROL_SELECTOR})${UNCOVERED_SELECTOR}`).filter({ visible: true });
    const [exactMatch, partialMatch] = [true, false].map((exact) =>
      controls.and(page.getByLabel(name, { exact })).or(controls.filter({ has: page.getByText(name, { exact }) })),
    ) as [Locator, Locator];
    await partialMatch.last().waitFor();
    return (await exactMatch.count()) > 0 ? exactMatch.last() : partialMatch.last();
  }

  async pressControl(name: string): Promise<void> {
    await (await this.findControl(name)).click();
  }

  /** Returns the text field labelled `label` on the top screen. */
  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Returns the visible elements on the top screen whose text contains or matches `text`. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(UNCOVERED_SELECTOR)).filter({ visible: true });
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).first().waitFor();
  }

  /** Presses the control named `controlName`, which opens the system picker, and selects `sources` there. */
  async pickFiles(controlName: string, sources: InputSource[]): Promise<void> {
    const files = await Promise.all(sources.map(readInputSource));
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressControl(controlName)]);
    await chooser.setFiles(files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
  }

  /** Shares `sources` from another app while this one runs. */
  async shareFiles(sources: InputSource[]): Promise<void> {
    await this.page.evaluate(
      (files) =>
        window.pixmillPreview.shareFiles(
          files.map(({ name, base64 }) => new File([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))], name)),
        ),
      await encodeInputSources(sources),
    );
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate((link) => window.pixmillPreview.openLink(link), url);
  }

  /** Returns what the app has handed to `destination`, oldest first. */
  async readExportedFiles(destination: ExportDestination): Promise<NamedBuffer[]> {
    const files = await this.page.evaluate(async (target) => {
      const exportedFiles = await window.pixmillPreview.listExportedFiles(target);
      return Promise.all(
        exportedFiles.map(async ({ name, blob }) => {
          const reader = new FileReader();
          reader.readAsDataURL(blob);
          await new Promise((resolve) => reader.addEventListener('load', resolve));
          return { name, base64: String(reader.result).split(',')[1] ?? '' };
        }),
      );
    }, destination);
    return files.map(({ name, base64 }) => ({ name, buffer: Buffer.from(base64, 'base64') }));
  }

  listStoragePaths(): Promise<string[]> {
    return this.page.evaluate(() => window.pixmillPreview.listStoragePaths());
  }

  async setDeniedPermissions(deniedPermissions: Permission[]): Promise<void> {
    await this.page.evaluate((state) => void Object.assign(window.pixmillPreview, state), { deniedPermissions });
  }

  async setStorageFull(isStorageFull: boolean): Promise<void> {
    await this.page.evaluate((state) => void Object.assign(window.pixmillPreview, state), { isStorageFull });
  }

  /** Switches airplane mode and empties `requests`. */
  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
    this.requests.length = 0;
  }

  /** Ends the app and starts it again; files, records and settings remain. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilReady();
  }

  /** Waits until the app has hidden its splash screen, and throws the page's error if it crashes first. */
  async waitUntilReady(): Promise<void> {
    await this.page
      .locator('body[data-is-ready]')
      .waitFor()
      .catch((error: unknown) => {
        throw new Error(`The app did not start: ${this.pageErrors.join('\n')}`, { cause: error });
      });
  }
}
