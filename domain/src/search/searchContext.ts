import type { SqlConnection } from '../catalogue/sqlConnection';

/** What searches need of an open catalogue. A product family is a subsection. */
export interface SearchContext {
  connection: SqlConnection;
  itemCount: number;
  /** The first numeric code of each family, in ascending order. */
  familyCodes: number[];
}
