interface Props {
  label: string;
  options: { value: number; label?: string }[];
  value: number;
  onChange: (value: number) => void;
}

export function Select({ label, options, value, onChange }: Props) {
  return (
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
    >
      {options.map(option => (
        <option key={option.value} value={option.value}>
          {option.label ?? option.value}
        </option>
      ))}
    </select>
  );
}
