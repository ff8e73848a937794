import type { IconName } from '../../components';
import { navigateToSection, useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { usePinAction } from '../customReports/usePinAction';
import { usePreferences } from '../settings/usePreferences';
import { REPORT_CATALOG } from './reportCatalog';
import { describeCustomReport, useCustomReports } from './useCustomReports';

export interface ReportCard {
  key: string;
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
  isFavorite: boolean;
  /** Absent until the member's favorites have loaded. */
  onToggleFavorite: (() => void) | undefined;
}

export interface ReportCardGroup {
  title: string;
  icon: IconName;
  cards: ReportCard[];
}

/** A pinned custom report is a favorite. */
function useCustomReportGroup(): ReportCardGroup {
  const navigation = useAppNavigation();
  const getPinAction = usePinAction();
  const cards = useCustomReports().map(
    (report): ReportCard => ({
      key: report.id,
      label: report.name,
      description: describeCustomReport(report),
      icon: 'file-chart-outline',
      onPress: () => navigation.push('CustomReport', { id: report.id }),
      isFavorite: report.isPinned,
      onToggleFavorite: getPinAction(report).onPress,
    }),
  );
  return { title: 'Saved reports', icon: 'file-chart-outline', cards };
}

/** The reports that the member can open, by group, and their favorites among them. */
export function useReportGroups(): { groups: ReportCardGroup[]; favorites: ReportCardGroup } {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { preferences, changePreferences } = usePreferences();
  const favoriteKeys = preferences?.favoriteReports ?? [];

  const [statements, ...otherGroups] = REPORT_CATALOG.map(({ title, icon, reports }) => {
    const cards = reports
      .filter(report => canOpenRoute(report.route))
      .map(({ route, ...report }): ReportCard => {
        const isFavorite = favoriteKeys.includes(route);
        const favoriteReports = isFavorite ? favoriteKeys.filter(key => key !== route) : [...favoriteKeys, route];
        return {
          ...report,
          key: route,
          onPress: () => navigateToSection(navigation, route),
          isFavorite,
          onToggleFavorite: preferences && (() => changePreferences({ favoriteReports })),
        };
      });
    return { title, icon, cards };
  });
  const groups = [statements, useCustomReportGroup(), ...otherGroups];
  const favoriteCards = groups.flatMap(group => group.cards).filter(card => card.isFavorite);
  return {
    groups: groups.filter(group => group.cards.length > 0),
    favorites: { title: 'Favorites', icon: 'star-outline', cards: favoriteCards },
  };
}
