/** Row types by table name. `npm run db:types` generates one declaration per table in `tables/`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}
