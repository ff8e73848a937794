export { MissingRateState, isMissingRateError } from './MissingRateState';
export { ReportScreen } from './ReportScreen';
export { ReportTable } from './ReportTable';
export { ReportWarnings } from './ReportWarnings';
export { useDrillDown } from './useDrillDown';
export { useReportExport, type ExportRequest } from './useReportExport';
export { useReportPeriod } from './useReportPeriod';
