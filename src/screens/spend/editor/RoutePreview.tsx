import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Amount, BadgeRow, Banner, FormSection, Icon, Skeleton, SkeletonGroup, Text, tw } from '../../../components';
import { ApprovalPath, formatApprovers, SpendFlagBadges } from '../../../components/spend';
import { sizes } from '../../../constants/theme';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useGutter } from '../../../hooks/useIsWide';
import { useProfile } from '../../../hooks/useOrganization';
import { formatDate } from '../../../utils/dates';
import { localizeText } from '../../../utils/localizeText';
import { formatMoney, formatRate } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { useSpendOptions } from '../spendOptions';
import { calculateTotal, type RequestValues } from './requestForm';
import { useRequestPreview, type PreviewContext } from './useRequestPreview';

function PreviewContent(context: PreviewContext) {
  const { isOnline, isComplete, error, request, flags } = useRequestPreview(context);
  const baseCurrency = useEntityScope(context.entityId).currency;
  if (!isOnline) {
    return <Text variant="secondary">You'll see who approves this once you're online. It can still be submitted.</Text>;
  }
  if (!isComplete) {
    return <Text variant="secondary">Fill in the details to see who will approve this.</Text>;
  }
  if (error) {
    return <Banner isInset tone="warning" message={error.message} />;
  }
  if (!request) {
    return (
      <SkeletonGroup>
        <Skeleton height={44} />
      </SkeletonGroup>
    );
  }
  const { currency, baseAmount, fxRate, priorRateDate, approval } = request;
  return (
    <>
      {flags.length > 0 && (
        <BadgeRow>
          <SpendFlagBadges flags={flags} />
        </BadgeRow>
      )}
      <ApprovalPath request={request} isPreview />
      {approval?.blockedMessage && <Banner isInset tone="warning" message={approval.blockedMessage} />}
      {currency !== baseCurrency && baseAmount && fxRate && (
        <Text variant="secondary">
          Counts as {formatMoney(baseAmount, baseCurrency)} at {formatRate(fxRate)}
          {priorRateDate && `, the rate of ${formatDate(priorRateDate)}`}.
        </Text>
      )}
    </>
  );
}

export function RoutePreviewSection(context: PreviewContext) {
  return (
    <FormSection title="Approval path" icon="source-branch">
      <PreviewContent {...context} />
    </FormSection>
  );
}

/** The total, the first approver and any warning, which stay in view above the Submit button. */
export function SubmissionBar({ isFullWidth, ...context }: PreviewContext & { isFullWidth: boolean }) {
  const { control } = useFormContext<RequestValues>();
  const [date, currency, lines] = useWatch({ control, name: ['date', 'currency', 'lines'] });
  const { request, flags } = useRequestPreview(context);
  const total = calculateTotal({ date, currency, lines }, useSpendOptions(context.entityId));
  const approvers = formatApprovers(request?.approval?.waitingFor ?? [], useProfile().id);
  const laterStepCount = (request?.approval?.steps.length ?? 1) - 1;
  const warnings = flags.filter(flag => flag.kind !== 'receipt_matches').map(flag => localizeText(flag.message));
  const route = approvers
    ? `Goes to ${approvers}${laterStepCount > 0 ? `, then ${formatCount(laterStepCount, 'more step')}` : ''}`
    : 'Nobody can approve it yet';
  return (
    <View style={[tw`items-center bg-primary`, { paddingHorizontal: useGutter() }]}>
      <View
        style={[
          tw`min-h-12 w-full flex-row items-center gap-3 py-1.5`,
          !isFullWidth && { maxWidth: sizes.contentMaxWidth },
        ]}
      >
        <View style={tw`flex-1`}>
          <Text weight="medium" color="onPrimary" numberOfLines={2}>
            {request ? route : 'Total'}
          </Text>
          {warnings.length > 0 && (
            <View style={tw`flex-row items-center gap-1`}>
              <Icon name="alert-outline" size={14} color="accent" />
              <Text variant="secondary" color="accent" numberOfLines={1} style={tw`flex-1`}>
                {warnings.join(' | ')}
              </Text>
            </View>
          )}
        </View>
        <Amount variant="title" color="onPrimary" value={total} currency={currency} showsSymbol />
      </View>
    </View>
  );
}
