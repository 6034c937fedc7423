import { type ReactNode, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { ImportDraft } from '@forepeak/domain/check/importDraft';
import { formatCount } from '@forepeak/domain/counts';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { Button } from '@app/components/Button/Button';
import { FieldError } from '@app/components/FieldError/FieldError';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { addCartLines } from '@app/features/cart/lineThunks';
import { startRequisition } from '@app/features/cart/requisitionThunks';
import { selectItemCodes, selectTargetName } from '@app/features/cart/selectors';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { describeCartRefusal, describeImport } from '../messages';
import { selectDraft } from '../selectors';

type Destination = 'newRequisition' | 'cart';

/** Calls `onImported` just before it closes the import screens. */
export function ImportButton({ onImported }: { onImported: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { showMenu } = useActionSheets();
  const { runTask } = useExclusiveTask();
  const [refusal, setRefusal] = useState<{ draft: ImportDraft; message: string }>();
  const draft = useAppSelector(selectDraft);
  const cartCodes = useAppSelector(selectItemCodes);
  const cartName = useAppSelector(selectTargetName);
  const lineCountText = formatCount(draft.lines.length, 'line');

  function requestDestination(): Promise<Destination | null> {
    return new Promise(resolve =>
      showMenu({
        title: `Import ${lineCountText}`,
        message: describeImport(draft, cartName, cartCodes) || undefined,
        options: [
          { label: 'New requisition', onSelect: () => resolve('newRequisition') },
          { label: 'Add to cart', onSelect: () => resolve('cart') },
        ],
        onCancel: () => resolve(null),
      }),
    );
  }

  function openCart(text: string): void {
    onImported();
    showSnackbar({ text });
    navigation.dispatch(createOpenTabAction('CartTab'));
  }

  function saveRequisition(): void {
    dispatch(startRequisition(draft));
    openCart(`New requisition with ${lineCountText}`);
  }

  function addToCart(): void {
    const error = dispatch(addCartLines(draft.lines));
    if (error) {
      setRefusal({ draft, message: describeCartRefusal(error) });
      return;
    }
    openCart(`Added ${lineCountText} to ${cartName ?? 'the cart'}.`);
  }

  async function importDraft(): Promise<void> {
    // A screen that is closing can still receive a tap.
    if (!navigation.isFocused()) return;
    const destination = await requestDestination();
    if (destination === 'newRequisition') saveRequisition();
    if (destination === 'cart') addToCart();
  }

  return (
    <>
      <FieldError message={refusal?.draft === draft ? refusal.message : null} />
      <Button
        label={draft.lines.length > 0 ? `Import ${lineCountText}` : 'No line is ready'}
        isDisabled={draft.lines.length === 0}
        onPress={() => void runTask(importDraft)}
      />
    </>
  );
}
