import { REQUISITION_STATUSES, STATUS_LABELS } from '@forepeak/domain/requisition/deliveries';
import { DEPARTMENT_LABELS, isUrgent } from '@forepeak/domain/requisition/schema';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

interface StatusFilter {
  label: string;
  isIncluded: (summary: RequisitionSummary) => boolean;
}

export const ALL_STATUSES: StatusFilter = { label: 'All', isIncluded: () => true };

export const STATUS_FILTERS: StatusFilter[] = [
  ALL_STATUSES,
  ...REQUISITION_STATUSES.map((status): StatusFilter => ({
    label: STATUS_LABELS[status],
    isIncluded: summary => summary.status === status,
  })),
  { label: 'Urgent', isIncluded: summary => isUrgent(summary.header.priority) },
];

/** Returns whether the reference, vessel and department contain every word of `filterText`. */
export function matchesText({ header }: RequisitionSummary, filterText: string): boolean {
  const text = [header.reference, header.vesselName, DEPARTMENT_LABELS[header.department]]
    .join(' ')
    .toLowerCase();
  return filterText
    .toLowerCase()
    .split(/\s+/)
    .every(word => text.includes(word));
}
