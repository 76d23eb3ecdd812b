/** One choice of a single-selection control. */
export interface Option<Value> {
  value: Value;
  label: string;
}
