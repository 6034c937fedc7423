import { DEPARTMENT_LABELS, type RequisitionHeader } from '@forepeak/domain/requisition/schema';

/** Returns a name such as "014/2027 (Engine)". */
export function getRequisitionName({
  reference,
  department,
}: Pick<RequisitionHeader, 'reference' | 'department'>): string {
  return `${reference || 'Untitled'} (${DEPARTMENT_LABELS[department]})`;
}
