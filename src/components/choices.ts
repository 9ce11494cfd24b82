export interface Choice<Value> {
  value: Value;
  label: string;
  /** The accessible name, when `label` is not clear on its own. */
  spokenLabel?: string;
}

export interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  /** Null selects nothing. */
  value: Value | null;
  /** Also called when the selected choice is pressed again. */
  onChange: (value: Value) => void;
}

/** Builds a choice for each of `values`. Without `labels`, a value is its own label. */
export function buildChoices<Value extends string | number>(
  values: readonly Value[],
  labels?: Record<Value, string>,
): Choice<Value>[] {
  return values.map(value => ({ value, label: labels?.[value] ?? String(value) }));
}
