/** Both limits are ISO 8601 timestamps. */
export interface Period {
  from: string;
  to: string;
}
