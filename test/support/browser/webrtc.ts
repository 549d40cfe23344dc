import { expect, type Page } from '@playwright/test';

/** Records the page's peer connections in `window.peerConnections`. Call before the page joins a room. */
export async function recordPeerConnections(page: Page): Promise<Page> {
  await page.evaluate(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  });
  return page;
}

export const listLinkStatistics = (page: Page) =>
  page.evaluate(() =>
    Promise.all(
      window.peerConnections
        .filter(({ connectionState }) => connectionState === 'connected')
        .map(async (connection) => {
          const report = await connection.getStats();
          const findEntry = (type, kind) =>
            [...report.values()].find((entry) => entry.type === type && entry.kind === kind);
          const candidatePair = report.get(findEntry('transport')?.selectedCandidatePairId);
          return {
            framesDecoded: findEntry('inbound-rtp', 'video')?.framesDecoded ?? 0,
            audioEnergy: findEntry('inbound-rtp', 'audio')?.totalAudioEnergy ?? 0,
            candidateType: report.get(candidatePair?.localCandidateId)?.candidateType,
            maxBitrate: connection.getSenders()[1]?.getParameters().encodings[0]?.maxBitrate,
          };
        }),
    ),
  );

/** Waits until `page` decodes video frames and audible sound from exactly `peerCount` peers. */
export async function expectDecodedMedia(page: Page, peerCount: number): Promise<void> {
  await expect
    .poll(async () =>
      (await listLinkStatistics(page)).map(({ framesDecoded, audioEnergy }) => ({
        hasFrames: framesDecoded > 5,
        hasSound: audioEnergy > 0,
      })),
    )
    .toEqual(Array(peerCount).fill({ hasFrames: true, hasSound: true }));
}

export const getTile = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true }).filter({ visible: true });

/** Waits until the tile's video element has presented frames. */
export async function expectPlayingTile(page: Page, name: string): Promise<void> {
  const video = getTile(page, name).locator('video');
  await expect
    .poll(() => video.evaluate((element) => element.getVideoPlaybackQuality().totalVideoFrames))
    .toBeGreaterThan(10);
}
