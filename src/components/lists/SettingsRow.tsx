import type { PropsWithChildren } from 'react';
import { Avatar } from '../primitives/Avatar';
import { Card } from '../primitives/Card';
import type { IconName } from '../primitives/iconNames';
import { Section } from '../primitives/SectionHeading';
import { ListRow } from './ListRow';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  /** The current value, or what the row leads to. */
  description: string;
  /** Without it, the row only states its description. */
  onPress?: () => void;
  isDestructive?: boolean;
}

export function SettingsRow({ icon, label, description, onPress, isDestructive }: SettingsRowProps) {
  return (
    <ListRow
      leading={<Avatar icon={icon} tone={isDestructive ? 'danger' : onPress ? 'info' : 'neutral'} />}
      title={label}
      facts={[description]}
      isUntruncated
      showsChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Section title={title}>
      <Card isPadded={false}>{children}</Card>
    </Section>
  );
}
