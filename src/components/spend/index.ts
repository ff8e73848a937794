export { ApprovalPath } from './ApprovalPath';
export { SpendFlagBadges, SpendStatusBadge, SpendTypeBadge } from './SpendBadges';
export {
  ALLOWANCE_KINDS,
  describeAllowance,
  describeWaiting,
  formatAllowanceRate,
  formatApprovers,
  SPEND_STATUS_BADGES,
  REQUEST_TYPES,
  SPEND_TYPES,
} from './spendLabels';
