import { expect, test } from './fixtures';

const writesOf = (fake) => fake.calls.map(({ name }) => name).filter((name) => !/^(get|list|signIn)/.test(name));

/** Three taps on one spot, whatever comes to lie there. The page's clock stands still, so they are always quick. */
async function tapThrice(page, button) {
  await button.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await button.hover();
  for (let tap = 0; tap < 3; tap++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(250);
  }
  await page.clock.resume();
}

test('more taps on Duplicate do not submit the copy', async ({ app, fake, page }) => {
  await app.signIn('accountant');
  await app.openEntry('Office rent for December 2026');
  await tapThrice(page, app.button('Duplicate'));
  await expect(app.button('Submit')).toBeEnabled();
  expect(writesOf(fake)).toEqual([]);
});

test('more taps on Approve neither answer its question nor approve the next entry', async ({ app, fake, page }) => {
  await app.signIn('approver');
  await app.button('See all').click();
  await app.part('entry-row').first().click();
  await tapThrice(page, app.button('Approve'));
  await expect(app.sheet).toContainText('Approve this entry?');
  await tapThrice(page, app.button('Approve', app.sheet));
  await expect(app.text('2 of 12')).toBeVisible();
  await expect(app.sheet).toHaveCount(0);
  expect(writesOf(fake)).toEqual(['approveEntry']);
});

test('more taps on Request leave do not send a request', async ({ app, fake, page }) => {
  await app.signIn('accountant');
  await app.openMine('leave');
  await expect(app.button('Request leave')).toBeEnabled();
  await tapThrice(page, app.button('Request leave'));
  await expect(app.button('Send request')).toBeEnabled();
  expect(writesOf(fake)).toEqual([]);
});

test('a late approval leaves the queue where the user has skipped to', async ({ app, fake }) => {
  await app.signIn('approver');
  await app.button('See all').click();
  await app.part('entry-row').first().click();
  const approval = fake.faults.hold('approveEntry');
  await app.confirm('Approve');
  await app.button('Skip').click();
  await app.button('Skip').click();
  await approval.arrived;
  approval.release();
  await expect(app.text(/Entry .* approved/)).toBeVisible();
  await expect(app.text('3 of 12')).toBeVisible();
});

test.describe('leave that is still being sent', () => {
  test.use({ requestsFail: true });

  async function sendAndLeave(app, fake) {
    await app.signIn('accountant');
    await app.openMine('leave');
    await app.fillLeave('2027-02-07', '2027-02-08');
    const reply = fake.faults.hold('requestLeave');
    await app.button('Send request').click();
    await reply.arrived;
    await app.back();
    return reply;
  }

  test('says so when it is refused after the user has left', async ({ app, fake }) => {
    fake.faults.fail('requestLeave', { status: 422, message: 'Stocktaking week.' });
    (await sendAndLeave(app, fake)).release();
    await expect(app.text('Stocktaking week.')).toBeVisible();
  });

  test('closes its form when it arrives after the user has come back', async ({ app, fake }) => {
    const reply = await sendAndLeave(app, fake);
    await app.button('Request leave').click();
    await app.button('Send request').waitFor();
    reply.release();
    await expect(app.heading('Your requests')).toBeVisible();
    expect(writesOf(fake)).toEqual(['requestLeave']);
  });
});
