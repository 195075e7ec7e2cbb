import { AccountPage } from './AccountPage';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend<{ account: AccountPage }>({
  account: ({ page, preview }, runTest) =>
    runTest(new AccountPage(page, preview)),
});
