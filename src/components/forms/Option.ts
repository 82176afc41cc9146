export type Option<Value> = { value: Value; label: string; description?: string };

/** Props of a control that picks one of `options`. `label` names the group for screen readers. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};
