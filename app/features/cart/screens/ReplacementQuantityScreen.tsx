import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createItemLine } from '@forepeak/domain/requisition/lines';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { ModalForm } from '@app/components/ModalForm/ModalForm';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import type { RootScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import { joinDetails } from '@app/text/format';

import { QuantityField } from '../components/LineFields';
import { useItemReplacement } from '../hooks/useItemReplacement';
import { formatLineValues, type LineFormValues, parseLineValues } from '../lineForm';

export function ReplacementQuantityScreen({
  route,
}: RootScreenProps<'ReplacementQuantity'>): ReactNode {
  const { line, replacement } = route.params;
  const { decimalSeparator } = useServices().config;
  const formatWithUnit = useQuantityFormatter();
  const replaceItem = useItemReplacement();
  const form = useForm({
    defaultValues: {
      ...formatLineValues(createItemLine(replacement, 1), decimalSeparator),
      quantity: '',
    },
  });

  function saveLine(values: LineFormValues): boolean {
    const message = replaceItem(
      line,
      replacement,
      parseLineValues(values, decimalSeparator).quantity,
    );
    if (message) form.setError('root', { message });
    return message === null;
  }

  return (
    <ModalForm title="Replace item" form={form} isNew onSave={saveLine}>
      <ListGroup
        footer={`It replaces ${formatWithUnit(line.quantity, line.unitSnapshot)} of ${line.itemCode}, and is ordered in another unit.`}
      >
        <ListRow
          title={replacement.name}
          subtitle={joinDetails([replacement.code, replacement.unit])}
        />
      </ListGroup>
      <QuantityField control={form.control} autoFocus allowsZero={false} />
    </ModalForm>
  );
}
