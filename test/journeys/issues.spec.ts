import { expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { openIssue, writePost } from '../../dev/actions/issues';
import { reportIncident } from '../../dev/actions/patrol';
import { drawScenePhoto } from '../../dev/actions/photos';
import { test } from '../support/browser/browserTest';
import {
  chooseFiles,
  choosePhotos,
  clickButton,
  fillField,
  getButton,
  getText,
} from '../support/browser/controls';
import {
  chooseMember,
  chooseRadio,
  openTab,
  submitReason,
} from '../support/browser/officeControls';
import { isProgramMissing } from '../support/programs';

/** Returns 20 seconds of the ffmpeg test source `source`, in the format that `fileName` implies. */
function generateMedia(source, fileName) {
  const outputPath = test.info().outputPath(fileName);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, '-t', '20', outputPath]);
  return readFileSync(outputPath);
}

test('an issue opened from an incident is resolved by its owner and reopened', async ({
  company,
  openApp,
}) => {
  const incidentId = await reportIncident(company.guard);
  const search = new URLSearchParams({
    title: 'Broken fence',
    postId: company.post.id,
    sourceId: incidentId,
    sourceLink: `/incidents/${incidentId}`,
  });
  const page = await openApp({
    member: company.supervisor,
    device: 'desktop',
    path: `/issues/new?${search}`,
  });
  await chooseMember(page, /^Who is responsible/, 'Gia Guard');
  await clickButton(page, 'Save');

  const guardPage = await openApp({ member: company.guard, path: '/issues' });
  await clickButton(guardPage, /^Broken fence.*North Gate/);
  await clickButton(guardPage, 'Start work');
  await chooseRadio(guardPage, '50%');
  await expect(getText(page, 'In progress: 50%')).toBeVisible();
  await submitReason(guardPage, 'Resolve', 'Patched with wire', 'What was the result?');
  await submitReason(page, 'Reopen', 'It needs a new panel');
  await expect(getButton(guardPage, 'Start work')).toBeVisible();
  await clickButton(page, 'Open where it came from');
  await expect(getText(page, 'Issue opened: Broken fence')).toBeVisible();
});

test('a post with a photo arrives live, is answered, and leaves a marker when hidden', async ({
  company,
  openApp,
}) => {
  const path = `/issues/${await openIssue(company.supervisor, company.guard)}`;
  const readerPage = await openApp({ member: company.guard, path });
  const page = await openApp({ member: company.supervisor, device: 'desktop', path });
  await fillField(page, 'Message', 'Look at this');
  await clickButton(page, 'Attach or mention');
  await choosePhotos(page, [await drawScenePhoto()]);
  await expect(getButton(page, 'Open photo')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Gia Guard' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Send');

  await expect(getText(readerPage, 'Sam Supervisor wrote to you')).toBeVisible();
  await openTab(readerPage, 'Discussion (1)');
  await expect(getButton(readerPage, 'Open photo')).toBeVisible();
  await expect(readerPage.getByRole('tab', { name: 'Discussion', exact: true })).toBeVisible();
  await clickButton(readerPage, 'Reply');
  await fillField(readerPage, 'Message', 'On my way');
  await clickButton(readerPage, 'Send');
  await expect(getText(page, 'Sam Supervisor: Look at this')).toBeVisible();

  await clickButton(page, 'Hide post');
  await expect(getText(page, 'The group will see a marker')).toBeVisible();
  await clickButton(page, 'Hide post');
  await expect(getText(readerPage, 'Hidden by its author')).toBeVisible();
  await expect(getText(readerPage, 'Look at this')).toBeHidden();
  await expect(getButton(readerPage, 'Open photo')).toBeHidden();
});

test('video and voice can be sought in the thread', async ({
  company: { supervisor, guard },
  openApp,
}) => {
  test.skip(isProgramMissing('ffmpeg'), 'ffmpeg generates the media');
  const issueId = await openIssue(supervisor, guard);
  await writePost(guard, issueId, {
    clipIds: [await guard.uploadFile(generateMedia('sine', 'voice.webm'), 'voice')],
  });
  const page = await openApp({ member: supervisor, device: 'desktop', path: `/issues/${issueId}` });
  await clickButton(page, 'Play voice clip');
  await page.getByRole('slider', { name: 'Playback position' }).click();
  await clickButton(page, 'Stop playing');
  await expect(getText(page, /^1\d \/ 20 s$/)).toBeVisible();

  await clickButton(page, 'Attach or mention');
  await chooseFiles(page, 'Choose a video', [
    {
      name: 'video.webm',
      mimeType: 'video/webm',
      buffer: generateMedia('testsrc=s=160x90:r=2', 'video.webm'),
    },
  ]);
  await expect(getText(page, 'Video (1/2)')).toBeVisible();
  await clickButton(page, 'Done');
  await clickButton(page, 'Send');
  const video = page.locator('video[controls]');
  await expect(video).toHaveJSProperty('duration', 20);
  await video.press('End');
  await expect(video).toHaveJSProperty('currentTime', 20);
});
