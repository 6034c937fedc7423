import { type ReactNode, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { ImportDraft } from '@forepeak/domain/check/importDraft';
import { formatCount } from '@forepeak/domain/counts';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { Button } from '@app/components/Button/Button';
import { FieldError } from '@app/components/FieldError/FieldError';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { addCartLines } from '@app/data/requisitions/lineThunks';
import { startRequisition } from '@app/data/requisitions/requisitionThunks';
import { selectItemCodes, selectTargetName } from '@app/data/requisitions/selectors';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { describeCartError, describeImport } from '../messages';
import { selectDraft } from '../selectors';

type Destination = 'newRequisition' | 'cart';

/** Calls `onImported` just before it closes the import screens. */
export function ImportButton({ onImported }: { onImported: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { showMenu } = useActionSheets();
  const { guardTap } = useTapGuard();
  const [cartError, setCartError] = useState<{ draft: ImportDraft; message: string }>();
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
      setCartError({ draft, message: describeCartError(error) });
      return;
    }
    openCart(`Added ${lineCountText} to ${cartName ?? 'the cart'}.`);
  }

  async function importDraft(): Promise<void> {
    const destination = await requestDestination();
    if (destination === 'newRequisition') saveRequisition();
    if (destination === 'cart') addToCart();
  }

  return (
    <>
      <FieldError message={cartError?.draft === draft ? cartError.message : null} />
      <Button
        label={draft.lines.length > 0 ? `Import ${lineCountText}` : 'No line is ready'}
        isDisabled={draft.lines.length === 0}
        onPress={() => guardTap(importDraft)}
      />
    </>
  );
}
