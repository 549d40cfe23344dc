import type { ControlledServer } from '../../dev/server/controlledServer';

/** Advances the clock, then removes all recorded messages and lists them as "channel name", sorted. */
export async function takeRecipients(
  server: ControlledServer,
  durationMs: number,
): Promise<string[]> {
  await server.advanceTime(durationMs);
  const members = await server.querySql('select name, email, phone from members');
  const getName = (contact) =>
    members.find(({ email, phone }) => contact === email || contact === phone)?.name ?? contact;
  return server.messages
    .splice(0)
    .map(({ channel, to }) => `${channel} ${getName(to)}`)
    .sort();
}
