import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import { addQuantities, formatQuantity, parseQuantity } from '@forepeak/domain/quantities';
import { describeQuantityError } from '@forepeak/domain/quantityErrors';
import { createItemLine } from '@forepeak/domain/requisition/lines';
import { type CartLine, MAX_TEXT_LENGTHS } from '@forepeak/domain/requisition/schema';
import { areUnitsEqual } from '@forepeak/domain/units';

import { AppText } from '@app/components/AppText/AppText';
import { AppTextInput } from '@app/components/AppTextInput/AppTextInput';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/ButtonRow/ButtonRow';
import { QuantityStepper } from '@app/components/QuantityStepper/QuantityStepper';
import { type SnackbarMessage, useSnackbar } from '@app/components/Snackbar/Snackbar';
import { addCartLines, type LineThunk, updateCartLine } from '@app/data/requisitions/lineThunks';
import { selectLineByCode, selectTargetName } from '@app/data/requisitions/selectors';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { useLineDeletion } from '../hooks/useLineDeletion';
import { describeLineRuleError } from '../messages';

interface AddToCartFormProps {
  item: Omit<ItemSummary, 'imageKeys'>;
  /** Focuses the quantity, offers a remark, and lets the keyboard's Done key add the item. */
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
  const formatWithUnit = useQuantityFormatter();
  const { confirmAndDeleteLine } = useLineDeletion();
  const { guardTap } = useTapGuard();
  const cartLine = useAppSelector(state => selectLineByCode(state, item.code));
  const targetName = useAppSelector(selectTargetName);
  const [typedText, setTypedText] = useState('');
  const [isEdited, setIsEdited] = useState(false);
  const [remark, setRemark] = useState('');
  const [ruleMessage, setRuleMessage] = useState<string | null>(null);

  // Until it is edited, the field shows the cart's quantity, so that the stepper starts from it.
  const cartQuantity =
    cartLine && areUnitsEqual(cartLine.unitSnapshot, item.unit) ? cartLine.quantity : null;
  const quantityText = isEdited
    ? typedText
    : formatQuantity(cartQuantity ?? 1, config.decimalSeparator);
  const { quantity, error } = parseQuantity(quantityText, item.unit, config.decimalSeparator);
  const isRemoval = cartLine !== undefined && error === 'zero';
  const status = joinDetails([
    cartLine && `In cart: ${formatWithUnit(cartLine.quantity, cartLine.unitSnapshot)}`,
    targetName && `Requisition ${targetName}`,
  ]);

  function changeQuantityText(text: string): void {
    setTypedText(text);
    setIsEdited(true);
    setRuleMessage(null);
  }

  function finishEditing(): void {
    setIsEdited(false);
    onDone?.();
  }

  function applyChange(change: LineThunk, confirmation: SnackbarMessage): void {
    guardTap(() => {
      const ruleError = dispatch(change);
      setRuleMessage(ruleError && describeLineRuleError(ruleError));
      if (ruleError) return;

      Keyboard.dismiss();
      haptics.playTick();
      showSnackbar(confirmation);
      finishEditing();
    }, typedText);
  }

  function addItem(): void {
    if (quantity === null) return;
    applyChange(addCartLines([{ ...createItemLine(item, quantity), remark: remark.trim() }]), {
      text: `Added ${formatWithUnit(quantity, item.unit)} to ${targetName ?? 'the cart'}`,
    });
  }

  async function updateQuantity(line: CartLine): Promise<void> {
    if (quantity === null) {
      if (await confirmAndDeleteLine(line)) finishEditing();
      return;
    }
    // The quantity was typed beside the catalogue's current unit, so the snapshots follow it.
    const changes = { quantity, nameSnapshot: item.name, unitSnapshot: item.unit };
    applyChange(updateCartLine(line.id, changes), {
      text: `Changed from ${formatWithUnit(line.quantity, line.unitSnapshot)} to ${formatWithUnit(quantity, item.unit)}`,
      action: { label: 'Undo', onPress: () => dispatch(updateCartLine(line.id, line)) },
    });
  }

  return (
    <>
      {status !== '' && (
        <View style={styles.status}>
          <AppText variant="code" color={cartLine ? 'success' : 'secondaryText'}>
            {status}
          </AppText>
          {cartQuantity !== null && quantity !== null && (
            <AppText variant="subhead" color="secondaryText">
              Adding makes {formatWithUnit(addQuantities(cartQuantity, quantity), item.unit)}
            </AppText>
          )}
        </View>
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
      {isQuickEntry && !cartLine && (
        <AppTextInput
          isFilled
          aria-label="Remark"
          placeholder="Remark (optional)"
          maxLength={MAX_TEXT_LENGTHS.remark}
          value={remark}
          onChangeText={setRemark}
          onSubmitEditing={addItem}
        />
      )}
      <ButtonRow>
        {cartLine && (
          <Button
            label="Update quantity"
            isDisabled={error !== null && !isRemoval}
            onPress={() => updateQuantity(cartLine)}
          />
        )}
        <Button
          variant={cartLine && 'tonal'}
          label="Add to cart"
          isDisabled={error !== null}
          onPress={addItem}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
