import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, Heading, Row, SegmentedTabs, Stack } from '../../../src/components/ui';
import { spacing } from '../../../src/theme';
import { PHONES } from '../phone/phones';
import { Logins } from './Logins';
import { Mailbox } from './Mailbox';
import { Network } from './Network';
import { FRAME, PhoneFrame } from './PhoneFrame';
import { Place } from './Place';
import { Tray } from './Tray';

const COLUMN_WIDTH = 330;
const MARGIN = spacing.xxl;

const queryClient = new QueryClient();

/** The preview in a wide window: one or two framed phones beside the dev panel. */
export function Workbench() {
  const [hasSecond, setHasSecond] = useState(false);
  const [chosenName, setChosenName] = useState(PHONES[0].name);
  const { width, height } = useWindowDimensions();

  const phones = PHONES.slice(0, hasSecond ? 2 : 1);
  const chosen = phones.find(({ name }) => name === chosenName) ?? PHONES[0];
  const widthEach = (width - COLUMN_WIDTH - 2 * MARGIN) / phones.length - MARGIN;
  const scale = Math.min(1, widthEach / FRAME.width, (height - 2 * MARGIN) / FRAME.height);

  function toggleSecond() {
    setHasSecond(!hasSecond);
    setChosenName(PHONES[1].name);
  }

  return (
    <QueryClientProvider client={queryClient}>
      <Row gap="xxl" justify="center" flex style={styles.desk}>
        {phones.map(phone => (
          <PhoneFrame
            key={phone.name}
            phone={phone}
            scale={scale}
            highlighted={hasSecond && phone === chosen}
          />
        ))}
        <ScrollView
          role="complementary"
          aria-label="Dev panel"
          style={styles.panel}
          contentContainerStyle={styles.content}
        >
          <Row justify="space-between">
            <Heading eyebrow="Dev panel" title="Liftkin" />
            <Chip
              icon={Smartphone}
              label="Second phone"
              selected={hasSecond}
              onPress={toggleSecond}
            />
          </Row>
          {hasSecond && (
            <SegmentedTabs
              tabs={phones.map(({ name }) => ({ value: name, label: name }))}
              value={chosen.name}
              onChange={setChosenName}
            />
          )}
          <Row key={chosen.name} gap="lg" align="flex-start" wrap>
            <Stack style={styles.column}>
              <Logins phone={chosen} />
              <Mailbox />
            </Stack>
            <Stack style={styles.column}>
              <Place phone={chosen} />
              <Network phone={chosen} />
              <Tray phone={chosen} />
            </Stack>
          </Row>
        </ScrollView>
      </Row>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  desk: { paddingHorizontal: MARGIN, backgroundColor: '#0B0C0D' },
  panel: { flex: 1, maxWidth: 760, height: '100%' },
  content: { gap: spacing.md, paddingVertical: MARGIN },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: COLUMN_WIDTH },
});
