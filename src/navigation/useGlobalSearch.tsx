import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import type { SearchItem } from '../screens/search/searchItems';
import { SearchSheet } from '../screens/search/SearchSheet';
import { useSearchShortcut } from '../screens/search/useSearchShortcut';
import type { SectionControls } from './useSectionControls';
import { useVisibleMenu } from './visibleMenu';

/** A menu's screen opens as its section. Any other result opens above the current screen, so that Back returns to it. */
export function useGlobalSearch(controls: SectionControls) {
  const container = useContext(NavigationContainerRefContext);
  const { sections } = useVisibleMenu();
  const sheet = useDisclosure();
  useSearchShortcut(sheet.open);

  function openItem({ route, params }: SearchItem) {
    sheet.close();
    const section = params ? undefined : sections.find(name => name === route);
    if (section) {
      controls.openSection(section);
    } else {
      container?.dispatch(StackActions.push(route, params));
    }
  }

  return {
    openSearch: sheet.open,
    searchSheet: sheet.isOpen && <SearchSheet onChoose={openItem} onClose={sheet.close} />,
  };
}
