import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Icon, Logo, Text, tw, type IconName } from '../../components';
import { colors } from '../../constants/theme';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'domain', title: 'Every entity in one place', detail: 'Separate books, consolidated across currencies.' },
  { icon: 'check-decagram-outline', title: 'Spend under control', detail: 'Each request reaches the right approver.' },
  { icon: 'shield-check-outline', title: 'Figures you can trace', detail: 'From any total down to its entries.' },
];

const BAR_HEIGHTS = [34, 72, 102, 124, 137, 142, 137, 124, 102, 72, 34];

/** The logo's arc, widened into a bridge over a row of bars. */
function SpanIllustration() {
  return (
    <View aria-hidden style={[tw`w-full`, { aspectRatio: 600 / 190 }]}>
      <Svg width="100%" height="100%" viewBox="0 0 600 190">
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={34 + index * 50}
            y={190 - height}
            width={32}
            height={height + 8}
            rx={6}
            fill={colors.onPrimaryOverlay}
          />
        ))}
        <Path d="M-10 178Q300 -140 610 178" fill="none" stroke={colors.accent} strokeWidth={6} />
      </Svg>
    </View>
  );
}

export function BrandPanel() {
  return (
    <View role="complementary" style={tw`w-5/12 max-w-160 overflow-hidden bg-primary`}>
      <View style={tw`flex-1 gap-8 px-14 pt-12`}>
        <View style={tw`items-start`}>
          <Logo color="onPrimary" size={40} showsName />
        </View>
        <View style={tw`grow justify-center gap-7 pb-8`}>
          <Text variant="display" color="onPrimary" style={tw`max-w-100`}>
            Accounting for companies that are more than one company.
          </Text>
          {BENEFITS.map(({ icon, title, detail }) => (
            <View key={title} style={tw`flex-row items-center gap-4`}>
              <View style={tw`h-11 w-11 items-center justify-center rounded-tile bg-onPrimaryOverlay`}>
                <Icon name={icon} size={22} color="accent" />
              </View>
              <View style={tw`flex-1`}>
                <Text variant="subtitle" color="onPrimary">
                  {title}
                </Text>
                <Text color="onPrimarySecondary">{detail}</Text>
              </View>
            </View>
          ))}
        </View>
      </View>
      <SpanIllustration />
    </View>
  );
}
