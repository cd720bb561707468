import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Theme } from '@/services/api/schema';
import type { DevSettings } from '../../dev/dev-settings';
import type { TestAccount } from '../support/test-account';

interface LaunchOptions {
  as?: 'guest' | 'free' | 'premium';
  path?: string;
  theme?: Theme;
  settings?: Partial<DevSettings>;
}

/** One device with the app installed. */
export class AppPage {
  readonly pushToken = randomUUID();

  constructor(
    readonly page: Page,
    private readonly account: TestAccount,
  ) {}

  /** Opens a fresh install, already signed in unless it is a guest's. */
  async launch({ as = 'guest', path = '', theme = 'dark', settings }: LaunchOptions = {}) {
    const devSettings = { testUser: this.account.name, pushToken: this.pushToken, ...settings };
    const storage: Record<string, string> = {
      'dev-settings': serializeStore(devSettings),
      preferences: serializeStore({ theme }),
    };
    if (as !== 'guest') {
      const { token } = await this.account.createSession({ isPremium: as === 'premium' });
      const user = await this.account.callApi('PATCH', '/me', { theme });
      storage['token-session'] = token;
      storage.session = serializeStore({ user });
    }
    await this.page.addInitScript((entries) => {
      if (localStorage.getItem('dev-settings') === null) {
        Object.assign(localStorage, entries);
      }
    }, storage);
    await this.page.goto(`/${path}`);
  }

  async openTab(name: 'Feed' | 'Markets' | 'Portfolio' | 'Alerts' | 'Intelligence') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Waits until the screen shows `text` and nothing on it is loading. */
  async waitForContent(text: string | RegExp) {
    await this.getText(text).first().waitFor();
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens below the current one stay in the page, so this finds only what is shown. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }
}

function serializeStore(state: object) {
  return JSON.stringify({ state, version: 1 });
}
