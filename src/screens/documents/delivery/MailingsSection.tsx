import type { InvoiceMailing } from '../../../api/generated/api.schemas';
import { Card, FactList, Section } from '../../../components';
import { formatDateTime } from '../../../utils/dates';

export function MailingsSection({ mailings }: { mailings: readonly InvoiceMailing[] }) {
  return (
    <Section title="Sent by e-mail" icon="email-fast-outline">
      <Card>
        <FactList
          facts={mailings.map(({ sentAt, recipient }) => ({ label: formatDateTime(sentAt), value: recipient }))}
        />
      </Card>
    </Section>
  );
}
