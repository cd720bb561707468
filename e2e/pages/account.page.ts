import type { AppPage } from './app.page';

const DELETE_ACCOUNT = 'Delete my account and data';

export class AccountPage {
  constructor(private readonly app: AppPage) {}

  async signIn() {
    await this.app.getButton('Sign in').click();
    await this.app.getButton('Sign in with Google').click();
    await this.app.getButton('Sign out').waitFor();
  }

  async chooseCurrency(name: string) {
    await this.app.getButton(/^Display currency/).click();
    await this.app.page.getByRole('radio', { name }).click();
  }

  async openDeletion() {
    await this.app.getButton(DELETE_ACCOUNT).click();
    await this.app.getText('Delete your account and data?').waitFor();
  }

  async deleteAccount() {
    await this.openDeletion();
    await this.app.getButton(DELETE_ACCOUNT).click();
    await this.app.getButton('Delete').click();
    await this.app.getText('Your account and data were deleted.').waitFor();
  }

  /** Finds a row of the deletion screen, such as "Alerts: 3". */
  getCount(name: string) {
    return this.app.page.getByRole('group', { name, exact: true });
  }

  getThemeOption(name: 'Dark' | 'Light') {
    return this.app.page.getByRole('radio', { name });
  }

  getTitle() {
    return this.app.page.getByRole('heading', { name: 'Account', exact: true });
  }

  /** Returns every key and value in the device's storage, as one string. */
  readDeviceStorage() {
    return this.app.page.evaluate(() => JSON.stringify(localStorage));
  }
}
