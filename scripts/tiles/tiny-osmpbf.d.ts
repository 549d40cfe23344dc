declare module 'tiny-osmpbf' {
  export type Tags = Record<string, string | undefined>;
  export type OsmElement = { id: number; tags?: Tags } & (
    | { type: 'node'; lat: number; lon: number }
    | { type: 'way'; nodes: number[] }
    | { type: 'relation'; members: { type: string; ref: number }[] }
  );
  export default function parse(
    data: Uint8Array,
    onElement: (element: OsmElement) => void,
  ): unknown;
}
