import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo, OfflineBanner, Text, tw } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { BrandPanel } from './BrandPanel';

interface StartLayoutProps {
  title: string;
  description: ReactNode;
  /** Above the title, such as "Step 1 of 2". */
  overline?: string;
  footer?: ReactNode;
}

/** The frame of the screens before the books open: one centered column, beside the brand panel on a wide screen. */
export function StartLayout({ title, description, overline, footer, children }: PropsWithChildren<StartLayoutProps>) {
  const isWide = useIsWide();
  const align = isWide ? 'left' : 'center';
  return (
    <View style={tw`flex-1 flex-row bg-surface`}>
      <StatusBar barStyle="dark-content" />
      {isWide && <BrandPanel />}
      <SafeAreaView role="main" style={tw`flex-1`}>
        <OfflineBanner />
        <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
          <ScrollView contentContainerStyle={tw`grow justify-center px-6 py-8`} keyboardShouldPersistTaps="handled">
            <View style={tw`w-full max-w-100 gap-6 self-center`}>
              {!isWide && (
                <View style={tw`items-center pb-2`}>
                  <Logo size={48} showsName />
                </View>
              )}
              <View style={tw`gap-1.5`}>
                {overline && (
                  <Text variant="overline" color="primary" align={align}>
                    {overline}
                  </Text>
                )}
                <Text role="heading" aria-level={1} variant={isWide ? 'display' : 'headline'} align={align}>
                  {title}
                </Text>
                <Text color="textSecondary" align={align}>
                  {description}
                </Text>
              </View>
              <View style={tw`gap-4`}>{children}</View>
              {footer}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </View>
  );
}
