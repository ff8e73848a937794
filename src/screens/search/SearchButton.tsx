import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppChromeContext, Icon, IconButton, Text, Touchable, tw, type AppBarAction } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { SHORTCUT_LABEL } from './useSearchShortcut';

/** In a narrower window, the app bar needs its room for the screen's title and actions. */
const MIN_FIELD_WINDOW_WIDTH = 1200;

/** The search of a home screen on a phone. A wide screen has `SearchButton` in every app bar. */
export function useSearchAction(): AppBarAction | false {
  const { openSearch } = useContext(AppChromeContext);
  return (
    !useIsWide() && openSearch !== undefined && { label: 'Search everything', icon: 'magnify', onPress: openSearch }
  );
}

export function SearchButton({ onPress }: { onPress: () => void }) {
  if (useWindowDimensions().width < MIN_FIELD_WINDOW_WIDTH) {
    return <IconButton icon="magnify" label="Search everything" color="onPrimary" onPress={onPress} />;
  }
  return (
    <Touchable
      aria-label="Search everything"
      highlight="opacity"
      onPress={onPress}
      style={tw`ml-2 min-h-9 w-60 flex-row items-center gap-2 rounded-input bg-onPrimaryOverlay px-2.5`}
    >
      <Icon name="magnify" size={18} color="onPrimarySecondary" />
      <Text color="onPrimarySecondary" style={tw`flex-1`}>
        Search
      </Text>
      <Text variant="secondary" color="onPrimarySecondary">
        {SHORTCUT_LABEL}
      </Text>
    </Touchable>
  );
}
