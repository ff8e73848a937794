import type { ComponentProps, PropsWithChildren } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { SegmentedTabs } from '../primitives/SegmentedTabs';
import { ContextStrip } from './ContextStrip';

type FilterHeaderProps = PropsWithChildren<Omit<ComponentProps<typeof SegmentedTabs<string>>, 'isInset'>>;

/** A ContextStrip of `children` with tabs: below it on a phone, and at its end on a wide screen. */
export function FilterHeader({ children, ...tabProps }: FilterHeaderProps) {
  const isWide = useIsWide();
  const tabs = <SegmentedTabs isInset={isWide} {...tabProps} />;
  return (
    <>
      <ContextStrip trailing={tabs}>{children}</ContextStrip>
      {!isWide && tabs}
    </>
  );
}
