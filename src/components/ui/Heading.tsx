import { Stack } from './Stack';
import { Text } from './Text';

/** A long title, such as a gym's full name, is set smaller. So is one with a long word. */
const LONG_TITLE = /.{33}|\S{14}/;

interface Props {
  title: string;
  /** The small capital line above the title. */
  eyebrow?: string;
  subtitle?: string;
  center?: boolean;
}

export function Heading({ title, eyebrow, subtitle, center }: Props) {
  return (
    <Stack gap="xs">
      <Stack gap="xxs">
        {Boolean(eyebrow) && (
          <Text variant="caps" tone="accent" center={center}>
            {eyebrow}
          </Text>
        )}
        <Text
          role="heading"
          aria-level={1}
          variant={LONG_TITLE.test(title) ? 'heading' : 'title'}
          center={center}
        >
          {title}
        </Text>
      </Stack>
      {Boolean(subtitle) && (
        <Text tone="soft" center={center}>
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}
