type CheckpointRow = [name: string, lat: number, lng: number];

function definePost(
  name: string,
  [lat, lng]: [number, number],
  radiusM: number,
  routeName: string,
  rows: CheckpointRow[],
) {
  const checkpoints = rows.map((row) => ({ name: row[0], lat: row[1], lng: row[2] }));
  return { name, place: { lat, lng }, radiusM, route: { name: routeName, checkpoints } };
}

/** Fictional sites in central Helsinki, inside the bundled street tiles. */
export const samplePosts = [
  definePost('Station Arcade', [60.1712, 24.944], 130, 'Arcade perimeter', [
    ['Main entrance', 60.1706, 24.9432],
    ['Loading bay', 60.1718, 24.943],
    ['North stairwell', 60.1719, 24.9449],
    ['Bicycle store', 60.1707, 24.9452],
  ]),
  definePost('Esplanade Offices', [60.1675, 24.9478], 150, 'Office night round', [
    ['Reception', 60.1677, 24.9458],
    ['Server room', 60.1678, 24.9497],
    ['Car park gate', 60.1672, 24.9496],
    ['Courtyard', 60.1671, 24.946],
  ]),
  definePost('Garden Museum', [60.1752, 24.9462], 140, 'Garden fence line', [
    ['Ticket office', 60.1745, 24.9472],
    ['Glasshouse', 60.1752, 24.9449],
    ['Service gate', 60.176, 24.9466],
  ]),
];
