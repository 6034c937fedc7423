import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { EMPTY_LINE_DETAILS } from '@forepeak/domain/requisition/lines';
import type { LineContent } from '@forepeak/domain/requisition/schema';

import { ModalForm } from '@app/components/ModalForm/ModalForm';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { addCartLines, updateCartLine } from '@app/data/requisitions/lineThunks';
import { selectLineById, selectTargetName } from '@app/data/requisitions/selectors';
import type { RootScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { CatalogueLineSummary } from '../components/CatalogueLineSummary';
import { NonCatalogueFields, OptionalLineFields, QuantityField } from '../components/LineFields';
import { useLineDeletion } from '../hooks/useLineDeletion';
import { formatLineValues, type LineFormValues, parseLineValues } from '../lineForm';
import { describeLineRuleError } from '../messages';

const NEW_LINE: LineContent = {
  itemCode: null,
  nameSnapshot: '',
  unitSnapshot: 'PCS',
  quantity: 1,
  ...EMPTY_LINE_DETAILS,
};

export function LineEditorScreen({ route }: RootScreenProps<'LineEditor'>): ReactNode {
  const { lineId, text } = route.params;
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useServices().config;
  const showSnackbar = useSnackbar();
  const { deleteLines, confirmAndDeleteLine } = useLineDeletion();
  const targetName = useAppSelector(selectTargetName);
  const storedLine = useAppSelector(state => (lineId ? selectLineById(state, lineId) : undefined));
  // A deleted line stays on screen while the modal closes.
  const [line] = useState(storedLine ?? { ...NEW_LINE, ...text });
  const form = useForm({
    defaultValues: formatLineValues(line, decimalSeparator),
    mode: 'onTouched',
  });

  async function saveLine(values: LineFormValues): Promise<boolean> {
    const changes = parseLineValues(values, decimalSeparator);
    if (storedLine && changes.quantity === 0) return confirmAndDeleteLine(storedLine);

    const error = dispatch(
      lineId ? updateCartLine(lineId, changes) : addCartLines([{ ...line, ...changes }]),
    );
    if (error) form.setError('root', { message: describeLineRuleError(error) });
    else if (!lineId) showSnackbar({ text: `Added to ${targetName ?? 'the cart'}` });
    return error === null;
  }

  return (
    <ModalForm
      title={lineId ? 'Edit line' : 'Non-catalogue item'}
      form={form}
      isNew={!lineId}
      onSave={saveLine}
      deleteAction={
        storedLine && { label: 'Delete line', onDelete: () => deleteLines([storedLine]) }
      }
    >
      {line.itemCode === null ? (
        <NonCatalogueFields control={form.control} />
      ) : (
        <CatalogueLineSummary itemCode={line.itemCode} form={form} />
      )}
      <QuantityField
        control={form.control}
        autoFocus={lineId !== undefined}
        allowsZero={lineId !== undefined}
      />
      <OptionalLineFields
        control={form.control}
        hasMakerFields={line.itemCode === null || line.maker !== '' || line.partNumber !== ''}
      />
    </ModalForm>
  );
}
