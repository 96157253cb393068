import { Stack } from './Stack';
import { Text } from './Text';

/** A title longer than this, such as a gym's full name, is set smaller. */
const LONG_TITLE = 32;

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
          variant={title.length > LONG_TITLE ? 'heading' : 'title'}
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
