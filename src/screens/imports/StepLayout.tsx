import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ActionBar, ScrollBody, Text, tw, type ActionList } from '../../components';
import { sizes } from '../../constants/theme';

interface StepLayoutProps {
  title: string;
  description: string;
  actions: ActionList;
}

/** The heading, scrolling content and pinned actions of one step. */
export function StepLayout({ title, description, actions, children }: PropsWithChildren<StepLayoutProps>) {
  return (
    <>
      <ScrollBody isNarrow>
        <View style={tw`gap-1 pt-1`}>
          <Text role="heading" aria-level={2} variant="title" weight="bold">
            {title}
          </Text>
          <Text color="textSecondary">{description}</Text>
        </View>
        {children}
      </ScrollBody>
      <ActionBar actions={actions} maxWidth={sizes.contentMaxWidth} />
    </>
  );
}
