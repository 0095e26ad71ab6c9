import { test } from '../support/fixtures';

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

test('Sign-in and the first sync', async ({ phone, logins, farm: _farm }) => {
  await phone.open();
  await phone.saveScreenshot('sign-in', 'sign-in:subtitle');
  await phone.pressButton('sign-in:submit');
  await phone.saveScreenshot('sign-in-blank-fields', 'sign-in:required.password');

  await phone.submitSignIn({ ...logins, password: 'not-the-password' });
  await phone.saveScreenshot('sign-in-rejected', 'sign-in:errors.not_authorised.title');
  await phone.controls.changeSettings({ isNetworkOff: true });
  await phone.submitSignIn(logins);
  await phone.saveScreenshot('sign-in-offline', 'sign-in:errors.unreachable.title');

  await phone.page.getByRole('button', { name: /English|Español|Português/ }).click();
  await phone.saveScreenshot('sign-in-language', 'settings:language');
  await phone.pressButton('common:actions.close');

  await phone.controls.changeSettings({ isNetworkOff: false });
  await phone.page.route(/\/sync\/master/, (route) => route.abort());
  await phone.pressButton('sign-in:submit');
  await phone.saveScreenshot('home-first-sync', 'sessions:firstSync.title');

  await phone.page.route(/\/sync\/master/, (route) =>
    route.fulfill({
      status: 401,
      json: { code: 'unauthenticated', message: 'The token was revoked' },
    }),
  );
  await phone.pressButton('sync:syncNow');
  await phone.saveScreenshot('sign-in-revoked', 'sign-in:revoked.title');
});

test('the last day of a sign-in, and its expiry', async ({ phone, logins, farm: _farm }) => {
  await phone.signIn(logins);
  await phone.controls.changeSettings({ isNetworkOff: true });
  await phone.startSession();
  await phone.pressButton('common:actions.back');

  await phone.controls.shiftClock(6.5 * DAY_MILLISECONDS);
  await phone.saveScreenshot('home-last-day', 'sign-in:expiry.expiring.title');
  await phone.page.getByText(phone.translate('sessions:openSession')).click();
  await phone.saveScreenshot('home-resume-earlier-day', 'sessions:resume.title');
  await phone.pressButton('common:actions.cancel');

  await phone.controls.shiftClock(DAY_MILLISECONDS);
  await phone.saveScreenshot('home-expired', 'sign-in:expiry.expired.title');
  await phone.pressButton('sign-in:expiry.expired.action');
  await phone.saveScreenshot('sign-in-renewal', 'sign-in:title');
});

test('a company that the office has not set up', async ({ phone, logins, adminApi }) => {
  const { supervisorUsername: username, password } = logins;
  await adminApi.POST('/admin/supervisors', {
    body: { name: 'Elena Soto', username, password, canLinkTags: true },
  });
  await phone.open();
  await phone.submitSignIn(logins);
  await phone.saveScreenshot('home-incomplete-setup', 'sessions:incompleteSetup.title');
});
