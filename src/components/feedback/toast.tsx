import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { shadows, sizes, tones, type Tone } from '../../constants/theme';
import { getErrorMessage } from '../../api/ApiError';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import { toneIcons } from './Banner';

const VISIBILITY_MS = 3500;
const ERROR_VISIBILITY_MS = 7000;

export function showToast(message: string, tone: Tone = 'success') {
  const visibilityTime = tone === 'danger' ? ERROR_VISIBILITY_MS : VISIBILITY_MS;
  Toast.show({ type: 'message', text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the server's message for a failed request. */
export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), 'danger');
}

function ToastMessage({ text1, props: { tone }, isVisible }: ToastConfigParams<{ tone: Tone }>) {
  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[
        tw`mx-4 max-w-120 flex-row items-center gap-3 rounded-tile border border-border bg-surface py-3 pl-3 pr-5`,
        { boxShadow: shadows.overlay },
      ]}
    >
      <Icon name={toneIcons[tone]} size={22} color={tones[tone].foreground} />
      <Text weight="medium" style={tw`shrink`}>
        {text1}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: parameters => <ToastMessage {...parameters} />,
  // The library renders its default type, off screen, until the first toast.
  success: () => null,
};

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + sizes.appBarHeight + 8} />;
}
