interface ChoiceFieldProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceField<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>) {
  return (
    <div className="dev-field" role="radiogroup" aria-label={label}>
      {label}
      <div className="dev-segments">
        {options.map(([optionValue, optionLabel]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={label}
              checked={optionValue === value}
              onChange={() => onChange(optionValue)}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
