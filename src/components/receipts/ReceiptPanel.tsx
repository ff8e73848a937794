import type { PropsWithChildren } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Image, View } from 'react-native';
import { ActionRow, Avatar, Banner, Button, Icon, mergeClasses, Sheet, Text, Touchable, tw } from '..';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsWide } from '../../hooks/useIsWide';
import { useServices } from '../../services/ServicesContext';
import type { PickedFile } from '../../services/types';
import type { ReceiptFields } from '../../utils/receipts/parseReceiptText';
import { useReceiptScan, type ReceiptScan, type ReceiptScanOptions, type ReceiptValues } from './useReceiptScan';

const PREVIEW_WIDTH = 720;

function ReceiptPrompt({ scan, noun }: { scan: ReceiptScan; noun: string }) {
  const isWide = useIsWide();
  const buttonProps = { variant: 'secondary', size: 'small', style: !isWide && tw`grow` } as const;
  return (
    <View
      style={mergeClasses(
        'gap-3 rounded-card border border-dashed border-primaryMuted bg-primaryTint p-3',
        isWide && 'flex-row items-center',
      )}
    >
      <View style={mergeClasses('flex-row items-center gap-3', isWide && 'flex-1')}>
        <Avatar icon="text-recognition" />
        <View style={tw`flex-1`}>
          <Text weight="medium">{`Add the ${noun}`}</Text>
          <Text variant="secondary">We fill in the vendor, date and total.</Text>
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button {...buttonProps} label="Use camera" icon="camera-outline" onPress={scan.openCamera} />
        <Button {...buttonProps} label="Choose picture" icon="image-outline" onPress={scan.pickImage} />
      </View>
    </View>
  );
}

function ReceiptPicture({ receipt, scan, noun }: { receipt: PickedFile; scan: ReceiptScan; noun: string }) {
  const isWide = useIsWide();
  const preview = useDisclosure();
  const title = noun.replace(/^./, letter => letter.toUpperCase());
  const imageProps = { source: { uri: receipt.uri }, alt: title, resizeMode: 'contain' } as const;
  return (
    <View style={isWide ? tw`w-56` : tw`w-28`}>
      <Touchable
        aria-label={`Enlarge the ${noun}`}
        highlight="opacity"
        onPress={preview.open}
        style={tw`min-h-40 flex-1 overflow-hidden rounded-card border border-border bg-neutralSurface`}
      >
        <Image {...imageProps} style={tw`absolute inset-0`} />
        <View style={tw`absolute bottom-1 right-1 rounded-full bg-primary p-1`}>
          <Icon name="magnify" size={16} color="onPrimary" />
        </View>
      </Touchable>
      <Button
        label="Remove"
        accessibilityLabel={`Remove the ${noun}`}
        variant="text"
        size="small"
        onPress={scan.removeReceipt}
      />
      <Sheet
        title={title}
        width={PREVIEW_WIDTH}
        footer={<ActionRow actions={[{ label: 'Done', onPress: preview.close }]} />}
        {...preview.props}
      >
        <Image {...imageProps} style={tw`h-120 w-full rounded-card bg-background`} />
      </Sheet>
    </View>
  );
}

function ReadingBanner({
  reading,
  isReading,
  noun,
}: {
  reading: ReceiptFields | null;
  isReading: boolean;
  noun: string;
}) {
  if (isReading) {
    return <Banner isInset icon="text-recognition" message={`Reading the ${noun}…`} />;
  }
  if (!reading) {
    return null;
  }
  const unreadFields = (['vendor', 'date', 'total'] as const).filter(field => !reading[field]);
  if (unreadFields.length === 0) {
    return <Banner isInset tone="success" message={`Read from the ${noun}. Check it against the picture.`} />;
  }
  const message =
    unreadFields.length === 3
      ? `We couldn't read this ${noun}. Enter the details yourself.`
      : `We couldn't read the ${unreadFields.join(' or ')}. Fill it in, and check the rest.`;
  return <Banner isInset tone="warning" message={message} />;
}

interface ReceiptPanelProps extends ReceiptScanOptions {
  /** Whether to ask for a receipt while there is none. */
  showsPrompt: boolean;
  /** What the picture shows, in lower case. Defaults to "receipt". */
  noun?: string;
}

/** Puts the fields that a receipt fills in beside its picture. */
export function ReceiptPanel({
  showsPrompt,
  noun = 'receipt',
  children,
  ...scanOptions
}: PropsWithChildren<ReceiptPanelProps>) {
  const { CaptureView, openSettings } = useServices().receiptCamera;
  const { control } = useFormContext<ReceiptValues>();
  const [receipt, reading] = useWatch({ control, name: ['receipt', 'ocrData'] });
  const scan = useReceiptScan(scanOptions);
  const settingsAction =
    scan.isCameraBlocked && openSettings ? { label: 'Open settings', onPress: openSettings } : undefined;
  const gap = useIsWide() ? 'gap-4' : 'gap-3';
  return (
    <>
      {!receipt && scan.cameraNotice && (
        <Banner isInset tone="warning" icon="camera-outline" message={scan.cameraNotice} action={settingsAction} />
      )}
      {receipt && <ReadingBanner noun={noun} reading={reading} isReading={scan.isReading} />}
      {!receipt && showsPrompt && <ReceiptPrompt noun={noun} scan={scan} />}
      <View style={mergeClasses('flex-row', gap)}>
        {receipt && <ReceiptPicture noun={noun} receipt={receipt} scan={scan} />}
        <View style={mergeClasses('min-w-0 flex-1', gap)}>{children}</View>
      </View>
      {scan.isCameraOpen && <CaptureView onFinish={scan.finishCapture} />}
    </>
  );
}
