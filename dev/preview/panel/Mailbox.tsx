import { SECOND } from '@liftkin/domain';
import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Inbox from 'lucide-react-native/icons/inbox';
import { Chip, ListCard, ListRow, Section } from '../../../src/components/ui';
import { fetchMail } from '../devServer';

const MOST_SHOWN = 4;

function openInTab(html: string) {
  window.open(URL.createObjectURL(new File([html], 'mail', { type: 'text/html;charset=utf-8' })));
}

export function Mailbox() {
  const { data: mails = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: fetchMail,
    refetchInterval: SECOND,
  });

  return (
    <Section title="Mailbox">
      <ListCard>
        {mails.length === 0 && (
          <ListRow
            icon={Inbox}
            tone="muted"
            title="No mail yet"
            subtitle="Sign-in codes arrive here."
          />
        )}
        {mails.slice(0, MOST_SHOWN).map(({ id, to, subject, html, code }) => (
          <ListRow
            key={id}
            title={to}
            subtitle={subject}
            titleLines={1}
            subtitleLines={1}
            actions={
              code && (
                <Chip
                  highlighted
                  icon={Copy}
                  label={code}
                  aria-label={`Copy ${code}`}
                  onPress={() => navigator.clipboard.writeText(code)}
                />
              )
            }
            onPress={() => openInTab(html)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
