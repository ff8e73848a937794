import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { FigureRow } from '../primitives/FigureRow';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import { RowFrame, type RowFrameProps } from './RowFrame';

export interface ListRowContent {
  title: ReactNode;
  /** A formatted figure or an Amount. */
  amount?: ReactNode;
  /** Joined with bars. Absent facts are skipped. */
  facts?: readonly ReactNode[];
  secondaryAmount?: ReactNode;
  /** At the right of the facts. */
  badge?: ReactNode;
  /** Usually an Avatar. */
  leading?: ReactNode;
}

type ListRowProps = PropsWithChildren<
  ListRowContent & RowFrameProps & { showsChevron?: boolean; isUntruncated?: boolean }
>;

/** The dense phone row. Children, such as a ProgressBar, go between the title and the facts. */
export function ListRow(props: ListRowProps) {
  const { title, amount, secondaryAmount, badge, leading, showsChevron, children } = props;
  const facts = (props.facts ?? []).filter(fact => Boolean(fact) || fact === 0);
  // A row without figures has room for its badge beside the title.
  const isBadgeInTitleLine = !amount && !secondaryAmount;
  const secondLineBadge = isBadgeInTitleLine ? null : badge;
  return (
    <RowFrame {...props} contentStyle={tw`min-h-12 flex-row items-center gap-3 py-2.5`}>
      {leading}
      <View style={tw`flex-1 gap-0.5`}>
        <FigureRow figure={isBadgeInTitleLine ? badge : amount ? <Text variant="subtitle">{amount}</Text> : null}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
        </FigureRow>
        {children ? <View style={tw`py-1`}>{children}</View> : null}
        {facts.length > 0 || secondaryAmount || secondLineBadge ? (
          <FigureRow
            style={tw`gap-x-2`}
            figure={
              <>
                {secondaryAmount ? <Text variant="secondary">{secondaryAmount}</Text> : null}
                {secondLineBadge}
              </>
            }
          >
            <Text variant="secondary" numberOfLines={props.isUntruncated ? undefined : 2}>
              {facts.map((fact, index) => (
                <Fragment key={index}>
                  {index > 0 && ' | '}
                  {fact}
                </Fragment>
              ))}
            </Text>
          </FigureRow>
        ) : null}
      </View>
      {showsChevron && <Icon name="chevron-right" color="textSecondary" />}
    </RowFrame>
  );
}

/** The gray caption above a group of rows, such as "Today". */
export function ListSectionHeader({ title }: { title: string }) {
  return (
    <View style={tw`border-b border-border bg-background px-4 pb-2 pt-3`}>
      <Text role="heading" aria-level={2} variant="overline">
        {title}
      </Text>
    </View>
  );
}
