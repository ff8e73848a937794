import { useState } from 'react';
import { View } from 'react-native';
import type { Kpi } from '../../../api/generated/api.schemas';
import { useListKpis } from '../../../api/generated/command-center';
import {
  Card,
  CardGrid,
  Icon,
  QueryBoundary,
  Section,
  Skeleton,
  SkeletonGroup,
  Text,
  TrendBars,
  tw,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatShortMonth } from '../../../utils/dates';
import { CustomizeKpisSheet } from './CustomizeKpisSheet';
import { formatKpiValue, getKpiDefinition, getSourceKey, meetsTarget } from './kpiDisplay';
import { KpiSheet } from './KpiSheet';

function KpiCaption({ kpi, currency }: { kpi: Kpi; currency: string }) {
  const { unit, missingReason } = getKpiDefinition(kpi);
  const isMet = meetsTarget(kpi);
  if (isMet === undefined) {
    const prior = kpi.trend.at(-2);
    const priorText =
      prior?.value && `${formatKpiValue(prior.value, unit, currency)} in ${formatShortMonth(prior.month)}`;
    return (
      <Text variant="secondary">
        {kpi.value == null ? missingReason : priorText || kpi.cell?.columnLabel || 'No target'}
      </Text>
    );
  }
  const color = isMet ? 'success' : 'danger';
  return (
    <View style={tw`flex-row gap-1`}>
      <View style={tw`pt-0.5`}>
        <Icon name={isMet ? 'check-circle-outline' : 'alert-circle-outline'} size={15} color={color} />
      </View>
      <Text variant="secondary" color={color} style={tw`flex-1`}>
        {`${isMet ? 'Meets' : 'Misses'} target of ${formatKpiValue(kpi.target, unit, currency)}`}
      </Text>
    </View>
  );
}

function KpiCard({ kpi, currency, onPress }: { kpi: Kpi; currency: string; onPress: () => void }) {
  const { label, unit } = getKpiDefinition(kpi);
  const isWide = useIsWide();
  const value = formatKpiValue(kpi.value, unit, currency);
  return (
    <Card onPress={onPress} style={tw`gap-1`}>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
      <View style={tw`gap-0.5`}>
        <View style={tw`min-h-7 flex-row flex-wrap items-end justify-between`}>
          <Text variant={isWide ? 'headline' : 'title'} weight="bold">
            {value}
          </Text>
          {kpi.value != null && kpi.trend.length > 0 && (isWide || value.length <= 10) && (
            <TrendBars values={kpi.trend.map(point => point.value)} />
          )}
        </View>
        <KpiCaption kpi={kpi} currency={currency} />
      </View>
    </Card>
  );
}

export function KpiSection() {
  const { orgId, entityParam } = useEntityScope();
  const isWide = useIsWide();
  const query = useListKpis(orgId, { entity: entityParam });
  const customization = useDisclosure();
  const [openKey, setOpenKey] = useState<string>();
  const list = query.data;
  const openKpi = list?.items.find(kpi => getSourceKey(kpi.source) === openKey);
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={96} />
    </SkeletonGroup>
  );
  return (
    <Section
      title="Your KPIs"
      icon="target"
      action={list && { label: list.items.length > 0 ? 'Customize' : 'Add KPIs', onPress: customization.open }}
    >
      <QueryBoundary query={query} skeleton={skeleton} isCompact>
        {({ items, currency }) =>
          items.length > 0 ? (
            <CardGrid minItemWidth={isWide ? 200 : 150}>
              {items.map(kpi => (
                <KpiCard
                  key={getSourceKey(kpi.source)}
                  kpi={kpi}
                  currency={currency}
                  onPress={() => setOpenKey(getSourceKey(kpi.source))}
                />
              ))}
            </CardGrid>
          ) : (
            <Text color="textSecondary">Follow working capital, days outstanding or runway against your targets.</Text>
          )
        }
      </QueryBoundary>
      {list && customization.isOpen && <CustomizeKpisSheet kpis={list.items} onClose={customization.close} />}
      {list && openKpi && <KpiSheet kpi={openKpi} list={list} onClose={() => setOpenKey(undefined)} />}
    </Section>
  );
}
