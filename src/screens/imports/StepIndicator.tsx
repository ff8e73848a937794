import { Fragment } from 'react';
import { View } from 'react-native';
import { Icon, mergeClasses, Text, tw } from '../../components';
import { sizes } from '../../constants/theme';
import { useGutter } from '../../hooks/useIsWide';
import type { ImportStep } from './useImportFlow';

const STAGE_LABELS = ['File', 'Columns', 'Review'];

const STAGE_INDEXES: Record<ImportStep['name'], number> = {
  file: 0,
  columns: 1,
  questions: 1,
  problems: 2,
  preview: 2,
  done: 3,
};

function Stage({ index, currentIndex }: { index: number; currentIndex: number }) {
  const isReached = index <= currentIndex;
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <View
        style={mergeClasses(
          'min-h-6 min-w-6 items-center justify-center rounded-full border',
          isReached ? 'border-primary bg-primary' : 'border-inputBorder bg-surface',
        )}
      >
        {index < currentIndex ? (
          <Icon name="check" size={15} color="onPrimary" />
        ) : (
          <Text variant="caption" weight="bold" color={isReached ? 'onPrimary' : 'textSecondary'}>
            {index + 1}
          </Text>
        )}
      </View>
      <Text weight={index === currentIndex ? 'bold' : 'regular'} color={isReached ? 'primary' : 'textSecondary'}>
        {STAGE_LABELS[index]}
      </Text>
    </View>
  );
}

export function StepIndicator({ stepName }: { stepName: ImportStep['name'] }) {
  const currentIndex = STAGE_INDEXES[stepName];
  return (
    <View style={[tw`bg-primarySurface py-3`, { paddingHorizontal: useGutter() }]}>
      <View
        accessible
        role="progressbar"
        aria-label="Import steps"
        aria-valuemin={0}
        aria-valuemax={STAGE_LABELS.length}
        aria-valuenow={currentIndex}
        aria-valuetext={STAGE_LABELS[currentIndex] ?? 'Done'}
        style={[tw`w-full flex-row items-center gap-3 self-center`, { maxWidth: sizes.contentMaxWidth }]}
      >
        {STAGE_LABELS.map((label, index) => (
          <Fragment key={label}>
            {index > 0 && (
              <View style={mergeClasses('h-px flex-1', index <= currentIndex ? 'bg-primary' : 'bg-primaryMuted')} />
            )}
            <Stage index={index} currentIndex={currentIndex} />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
