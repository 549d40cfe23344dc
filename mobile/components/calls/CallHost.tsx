/** Mounted once for a signed-in member, to show incoming and active calls. */
export function CallHost() {
  return null;
}
