import { expect } from '@playwright/test';
import { taskRoutes } from '@watchround/core/routes/tasks';
import { inviteMember } from '../../dev/actions/accounts';
import { submitClocking } from '../../dev/actions/duty';
import { joinMeeting, scheduleMeeting } from '../../dev/actions/meetings';
import { drawScenePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import {
  chooseFiles,
  clickButton,
  downloadFile,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import {
  expectDecodedMedia,
  expectPlayingTile,
  getTile,
  listLinkStatistics,
  recordPeerConnections,
} from '../support/browser/webrtc';
import { findFreePorts, startTurnServer } from '../support/mediaPrograms';
import { isProgramMissing } from '../support/programs';

async function enterRoom(openApp, meetingId, options) {
  const page = await recordPeerConnections(
    await openApp({ path: `/meetings/${meetingId}`, ...options }),
  );
  await clickButton(page, 'Join');
  await clickButton(page, 'Join now');
  await expect(getButton(page, 'Leave')).toBeVisible();
  return page;
}

// One at a time: concurrent rooms starve each other's video encoders on two cores.
test.describe.configure({ mode: 'default' });

test('a supervisor schedules a weekly meeting, and a guard accepts it', async ({
  company,
  openApp,
}) => {
  const host = await openApp({ member: company.supervisor, path: '/meetings' });
  await clickButton(host, 'Schedule a meeting');
  await expect(getText(host, 'The room holds 8 people')).toBeVisible();
  await fillField(host, 'What is it about?', 'Night shift briefing');
  await host.getByRole('checkbox', { name: 'Repeat every week' }).click();
  await fillField(host, 'For how many weeks?', '2');
  await host.getByRole('checkbox', { name: 'Guard', exact: true }).click();
  await clickButton(host, 'Add a file');
  await chooseFiles(host, 'Choose a file', [
    { name: 'Door.jpg', mimeType: 'image/jpeg', buffer: await drawScenePhoto() },
  ]);
  await expect(getText(host, 'Door.jpg')).toBeVisible();
  await clickButton(host, 'Save');
  await clickButton(host, 'Send invitations');
  await expect(getButton(host, 'Download')).toBeVisible();

  const guest = await openApp({ member: company.guard, path: '/inbox' });
  await getText(guest, 'Meeting invitation: Night shift briefing').click();
  await clickButton(guest, 'Accept');
  await expect(host.getByText('Not answered').filter({ visible: true })).toHaveCount(1);
  expect(String(await downloadFile(guest, 'Add to calendar')).match(/BEGIN:VEVENT/g)).toHaveLength(
    2,
  );
});

test('three people meet, one drops and returns, and the minutes create a task', async ({
  company: { supervisor, guard, secondGuard },
  openApp,
}) => {
  const meetingId = await scheduleMeeting(supervisor, [guard, secondGuard]);
  const host = await enterRoom(openApp, meetingId, { member: supervisor, device: 'desktop' });
  const guest = await enterRoom(openApp, meetingId, { member: guard });
  await expect.poll(() => listLinkStatistics(host)).toMatchObject([{ maxBitrate: 1_200_000 }]);
  const lateGuest = await enterRoom(openApp, meetingId, { member: secondGuard });
  const pages = [host, guest, lateGuest];

  await test.step('each decodes the other two, at a lower bitrate', async () => {
    for (const page of pages) await expectDecodedMedia(page, 2);
    await expectPlayingTile(guest, 'Otto Other');
    expect(await listLinkStatistics(host)).toMatchObject([
      { maxBitrate: 600_000 },
      { maxBitrate: 600_000 },
    ]);
  });

  await test.step('a dropped participant rejoins without input', async () => {
    await lateGuest.context().setOffline(true);
    await expect(getText(lateGuest, 'Connection lost. Rejoining…')).toBeVisible();
    // Offline emulation leaves UDP alone, so the media connections are cut separately.
    await lateGuest.evaluate(() =>
      window.peerConnections.forEach((connection) => connection.close()),
    );
    await lateGuest.context().setOffline(false);
    for (const page of [lateGuest, guest, host]) await expectDecodedMedia(page, 2);
  });

  await test.step('chat, attendance and minutes remain afterwards', async () => {
    await clickButton(guest, 'Chat');
    await fillField(guest, 'Message', 'The side door is broken');
    await clickButton(guest, 'Send');
    await expect(getText(host, 'The side door is broken')).toBeVisible();
    await clickButton(host, 'End for everyone');
    await clickButton(host.getByRole('dialog'), 'End for everyone');
    await expect(getText(lateGuest, 'This meeting has ended')).toBeVisible();
    await clickButton(host, 'Continue');
    await expect(getText(host, 'Who attended')).toBeVisible();
    await expect(getText(host, 'The side door is broken')).toBeVisible();
    await clickButton(host, 'Write the minutes');
    await fillField(host, 'What was discussed and decided?', 'The door needs a locksmith.');
    await clickButton(host, 'Save');
    await clickButton(host, 'Add an action item');
    await fillField(host, 'What needs doing?', 'Call the locksmith');
    await clickButton(host, /^Who does it/);
    await clickButton(host, /Gia Guard/);
    await clickButton(host, 'Assign');
    await expect
      .poll(async () => (await guard.call(taskRoutes.list, {})).items)
      .toMatchObject([{ title: 'Call the locksmith' }]);
  });
});

test('the host sees a raised hand, shares a screen, mutes and removes', async ({
  company: { supervisor, guard },
  openApp,
}) => {
  const meetingId = await scheduleMeeting(supervisor, [guard]);
  const host = await enterRoom(openApp, meetingId, { member: supervisor });
  const guest = await enterRoom(openApp, meetingId, { member: guard });
  const guestTile = getTile(host, 'Gia Guard');
  // The fake microphone beeps briefly, so the indicator is checked on every frame.
  await host.waitForFunction(() =>
    document.querySelector('[aria-label="Gia Guard"] [aria-label="Speaking"]'),
  );

  await clickButton(guest, 'Raise hand');
  await expect(guestTile.getByLabel('Hand raised')).toBeVisible();
  await clickButton(guest, 'Switch camera');
  // Only the front camera is mirrored.
  await expect(getTile(guest, 'You').locator('video')).toHaveCSS('transform', 'none');

  await clickButton(host, 'Stop video');
  await expect(getTile(guest, 'Sam Supervisor').locator('video')).toHaveCount(0);
  // The browser's screen picker cannot be operated, so the fake camera is the screen.
  await host.evaluate(
    () => (navigator.mediaDevices.getDisplayMedia = navigator.mediaDevices.getUserMedia) && null,
  );
  await clickButton(host, 'Share screen');
  await expectPlayingTile(guest, 'Sam Supervisor');

  await clickButton(host, 'People');
  await clickButton(host, 'Mute Gia Guard');
  await expect(getButton(guest, 'Unmute')).toBeVisible();
  expect(
    await guest.evaluate(() => window.peerConnections.at(-1).getSenders()[0].track.enabled),
  ).toBe(false);

  await clickButton(host, 'Remove Gia Guard');
  await clickButton(host, 'Remove');
  await expect(getText(guest, 'The host removed you')).toBeVisible();
});

test('a guest without camera and microphone still sees and hears', async ({
  company: { supervisor, guard },
  openApp,
}) => {
  const meetingId = await scheduleMeeting(supervisor, [guard]);
  await enterRoom(openApp, meetingId, { member: supervisor });
  const guest = await enterRoom(openApp, meetingId, { member: guard, permissions: [] });
  await expect(getText(guest, 'You can still listen')).toBeVisible();
  await expectDecodedMedia(guest, 1);
});

test('the tile of a peer who never connects says so', async ({
  company: { supervisor, guard },
  openApp,
}) => {
  const meetingId = await scheduleMeeting(supervisor, [guard]);
  const host = await enterRoom(openApp, meetingId, { member: supervisor });
  await joinMeeting(guard, meetingId);
  await expect(getTile(host, 'Gia Guard')).toContainText('No connection to this person');
});

test('a ninth person is told that the room is full', async ({ company: { admin }, openApp }) => {
  const guests = [];
  for (let index = 0; index < 8; index++)
    guests.push(await inviteMember(admin, 'guard', `Guard ${index}`));
  const meetingId = await scheduleMeeting(admin, guests);
  const page = await openApp({ member: admin, path: `/meetings/${meetingId}/room` });
  await Promise.all(guests.map((guest) => joinMeeting(guest, meetingId)));
  await clickButton(page, 'Join now');
  await expect(getText(page, 'The room is full: it holds 8 people')).toBeVisible();
});

const relayTest = test.extend({
  async serverOptions({}, provide) {
    test.skip(isProgramMissing('turnserver'), 'coturn is not installed');
    const [port] = await findFreePorts(1);
    const turnServer = await startTurnServer(port, 'test-secret');
    await provide({
      environment: {
        TURN_URLS: `turn:127.0.0.1:${port}`,
        TURN_SECRET: 'test-secret',
        TURN_RELAY_ONLY: 'true',
      },
    });
    await turnServer.stop();
  },
});

relayTest(
  'a call from the map is declined, then answered and relayed by coturn',
  async ({ company: { supervisor, guard, post }, openApp }) => {
    await submitClocking(guard, 'in', post);
    const callee = await recordPeerConnections(await openApp({ member: guard }));
    const caller = await recordPeerConnections(
      await openApp({ member: supervisor, device: 'desktop', path: '/dispatch' }),
    );
    await clickButton(caller, /Gia Guard/);
    await clickButton(caller, 'Voice');
    await expect(getText(caller, 'Ringing…')).toBeVisible();
    await clickButton(callee, 'Decline');
    await expect(getText(caller, 'The call was declined')).toBeVisible();
    await clickButton(caller, 'Done');

    await clickButton(caller, 'Video');
    await getButton(callee, 'Answer').waitFor();
    // Typing that was meant for another field must not decline the call.
    await callee.keyboard.type('a b\n');
    await clickButton(callee, 'Answer');
    for (const page of [caller, callee]) {
      await expectDecodedMedia(page, 1);
      expect(await listLinkStatistics(page)).toMatchObject([{ candidateType: 'relay' }]);
    }
    await clickButton(callee, 'Hang up');
    await expect(getText(caller, 'The call has ended')).toBeVisible();
  },
);
