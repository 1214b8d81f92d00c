interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value extends string> {
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** The accessibility label of the whole group. */
  label?: string;
}
