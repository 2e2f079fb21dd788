/** The props of a control that selects one of `options`. */
export type OptionPickerProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};
