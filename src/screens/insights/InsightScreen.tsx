import type { RouteProps } from '../../navigation/types';
import { InsightDetail } from './InsightDetail';
import { useInsightQuery } from './insightDisplay';

export default function InsightScreen({ route }: RouteProps<'Insight'>) {
  return <InsightDetail line={route.params.line} params={useInsightQuery(route.params)} />;
}
