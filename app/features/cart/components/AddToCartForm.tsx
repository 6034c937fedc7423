import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import { parseQuantity } from '@forepeak/domain/quantities';
import { createItemLine } from '@forepeak/domain/requisition/lines';

import { AppText } from '@app/components/AppText/AppText';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/ButtonRow/ButtonRow';
import { QuantityStepper } from '@app/components/QuantityStepper/QuantityStepper';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useDoubleTapGuard } from '@app/hooks/useDoubleTapGuard';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';
import { describeQuantityError } from '@app/text/quantityErrors';

import { useLineDeletion } from '../hooks/useLineDeletion';
import { useQuantityFormatter } from '../hooks/useQuantityFormatter';
import { addCartLines, type LineThunk, updateCartLine } from '../lineThunks';
import { describeLineRuleError } from '../messages';
import { selectLineByCode, selectTargetName } from '../selectors';

interface AddToCartFormProps {
  item: Omit<ItemSummary, 'imageKeys'>;
  /** Focuses the quantity, and lets the keyboard's Done key add the item. */
  isQuickEntry?: boolean;
  onDone?: () => void;
}

export function AddToCartForm({
  item,
  isQuickEntry = false,
  onDone,
}: AddToCartFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { config, haptics } = useServices();
  const showSnackbar = useSnackbar();
  const formatQuantity = useQuantityFormatter();
  const { confirmAndDeleteLine } = useLineDeletion();
  const isDoubleTap = useDoubleTapGuard();
  const cartLine = useAppSelector(state => selectLineByCode(state, item.code));
  const targetName = useAppSelector(selectTargetName);
  const [quantityText, setQuantityText] = useState('1');
  const [ruleMessage, setRuleMessage] = useState<string | null>(null);

  const { quantity, error } = parseQuantity(quantityText, item.unit, config.decimalSeparator);
  const isRemoval = cartLine !== undefined && error === 'zero';
  const status = joinDetails([
    cartLine && `In cart: ${formatQuantity(cartLine.quantity, cartLine.unitSnapshot)}`,
    targetName && `Requisition ${targetName}`,
  ]);

  function changeQuantityText(text: string): void {
    setQuantityText(text);
    setRuleMessage(null);
  }

  function applyChange(change: LineThunk, confirmationText: string): void {
    if (isDoubleTap(quantityText)) return;
    const ruleError = dispatch(change);
    setRuleMessage(ruleError && describeLineRuleError(ruleError));
    if (ruleError) return;

    Keyboard.dismiss();
    haptics.playTick();
    showSnackbar({ text: confirmationText });
    onDone?.();
  }

  function addItem(): void {
    if (quantity === null) return;
    applyChange(
      addCartLines([createItemLine(item, quantity)]),
      `Added ${formatQuantity(quantity, item.unit)} to ${targetName ?? 'the cart'}`,
    );
  }

  async function updateQuantity(lineId: string): Promise<void> {
    if (quantity === null) {
      if (await confirmAndDeleteLine(lineId)) onDone?.();
      return;
    }
    // The quantity was typed beside the catalogue's current unit, so the snapshots follow it.
    const changes = { quantity, nameSnapshot: item.name, unitSnapshot: item.unit };
    applyChange(
      updateCartLine(lineId, changes),
      `Quantity is now ${formatQuantity(quantity, item.unit)}`,
    );
  }

  return (
    <>
      {status !== '' && (
        <AppText variant="code" color={cartLine ? 'success' : 'secondaryText'}>
          {status}
        </AppText>
      )}
      <QuantityStepper
        value={quantityText}
        unit={item.unit}
        error={error && !isRemoval ? describeQuantityError(error, item.unit) : ruleMessage}
        allowsZero={cartLine !== undefined}
        autoFocus={isQuickEntry}
        onChange={changeQuantityText}
        onSubmit={isQuickEntry && !cartLine ? addItem : undefined}
      />
      <ButtonRow>
        {cartLine && (
          <Button
            variant="tonal"
            label="Update quantity"
            isDisabled={error !== null && !isRemoval}
            onPress={() => updateQuantity(cartLine.id)}
          />
        )}
        <Button label="Add to cart" isDisabled={error !== null} onPress={addItem} />
      </ButtonRow>
    </>
  );
}
