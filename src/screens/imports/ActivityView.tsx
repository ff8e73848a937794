import { ActivityIndicator, View } from 'react-native';
import { Avatar, ProgressBar, Text, tw } from '../../components';
import { colors } from '../../constants/theme';
import { formatNumber } from '../../utils/money';
import type { ImportActivity } from './useImportFlow';

/** `percent` is absent while the size of the work is unknown. */
function describeActivity({ uploadedFraction, serverProgress }: ImportActivity): { label: string; percent?: number } {
  if (!serverProgress) {
    return uploadedFraction < 1
      ? { label: 'Uploading', percent: uploadedFraction * 100 }
      : { label: 'Reading the file' };
  }
  const { stage, completedCount, totalCount } = serverProgress;
  if (totalCount === 0) {
    return { label: stage };
  }
  const label = `${stage}: ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
  return { label, percent: (completedCount / totalCount) * 100 };
}

export function ActivityView({ activity }: { activity: ImportActivity }) {
  const { label, percent } = describeActivity(activity);
  return (
    <View style={tw`flex-1 items-center justify-center gap-2 px-6`}>
      <Avatar icon={activity.isDryRun ? 'file-check-outline' : 'file-import-outline'} size={108} />
      <Text role="heading" aria-level={2} variant="title" weight="bold" align="center" style={tw`mt-2`}>
        {`${activity.isDryRun ? 'Checking' : 'Importing'} ${activity.fileName}`}
      </Text>
      <Text color="textSecondary" align="center" style={tw`max-w-96`}>
        {activity.isDryRun ? 'Nothing is saved yet.' : 'The file is saved whole or not at all. Keep the app open.'}
      </Text>
      <View style={tw`h-8 w-full max-w-80 justify-center`}>
        {percent === undefined ? (
          <ActivityIndicator color={colors.primary} aria-label={label} />
        ) : (
          <ProgressBar label={label} percent={percent} height={8} />
        )}
      </View>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}
