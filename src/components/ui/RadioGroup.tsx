import { ChoiceSection } from './ChoiceSection';
import { OptionCard } from './OptionCard';
import { Stack } from './Stack';

interface Props<Value extends string> {
  title: string;
  hint?: string;
  error?: string;
  options: readonly { value: Value; label: string; description: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  options,
  value: chosen,
  onChange,
  ...section
}: Props<Value>) {
  return (
    <ChoiceSection {...section}>
      <Stack role="radiogroup" aria-label={section.title} gap="sm">
        {options.map(({ value, label, description }) => (
          <OptionCard
            key={value}
            title={label}
            description={description}
            selected={value === chosen}
            onPress={() => onChange(value)}
          />
        ))}
      </Stack>
    </ChoiceSection>
  );
}
