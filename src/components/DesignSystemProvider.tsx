import { createConfig } from '@gluestack-style/react';
import { GluestackUIStyledProvider } from '@gluestack-ui/themed';
import type { PropsWithChildren } from 'react';
import { colors, fontSizes, radii } from '../constants/theme';
import { SuccessHost } from './feedback/success';
import { ToastHost } from './feedback/toast';

const gluestackConfig = createConfig({
  aliases: {},
  tokens: { colors, fontSizes, radii },
  components: { Button: { theme: { ':hover': { opacity: 0.9 }, ':active': { opacity: 0.75 } } } },
});

/** Goes inside SafeAreaProvider and around the navigation container. */
export function DesignSystemProvider({ children }: PropsWithChildren) {
  return (
    <GluestackUIStyledProvider config={gluestackConfig} colorMode="light">
      {children}
      <SuccessHost />
      <ToastHost />
    </GluestackUIStyledProvider>
  );
}
