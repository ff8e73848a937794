import { FINANCIAL_STATEMENTS } from '../reports/reportCatalog';
import { ReportGroupSection } from '../reports/ReportGroupSection';
import { useReportGroups } from '../reports/useReportGroups';

/** The member's favorite reports, or the statements until they have some. */
export function ReportLinksSection() {
  const { favorites, groups } = useReportGroups();
  const statements = groups.find(group => group.title === FINANCIAL_STATEMENTS.title);
  const group = favorites.cards.length > 0 ? favorites : statements;
  return group && <ReportGroupSection group={group} />;
}
