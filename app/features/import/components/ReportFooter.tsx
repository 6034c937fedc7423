import { type ReactNode, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { ImportDraft } from '@forepeak/domain/check/importDraft';
import type { MatchesByDescription } from '@forepeak/domain/check/itemMatches';
import { formatCount } from '@forepeak/domain/counts';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/ButtonRow/ButtonRow';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { FieldError } from '@app/components/FieldError/FieldError';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useCatalogueDb } from '@app/data/catalogue/hooks';
import { startRequisition } from '@app/data/requisitions/requisitionThunks';
import { selectHeader, selectItemCodes, selectTargetName } from '@app/data/requisitions/selectors';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { describeCartError, describeImport } from '../messages';
import { selectDraft, selectIsCartUnused } from '../selectors';
import { addDraftToCart, shareFindings } from '../thunks';

type Destination = 'newRequisition' | 'cart';

interface ReportFooterProps {
  matches: MatchesByDescription;
  /** Called just before the import screens close. */
  onImported: () => void;
}

/** What the user can do with a report: send its findings back, or import its lines. */
export function ReportFooter({ matches, onImported }: ReportFooterProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { showMenu } = useActionSheets();
  const { guardTap } = useTapGuard();
  const sharing = useReportedTask('shareFindings');
  const catalogueDb = useCatalogueDb();
  const [cartError, setCartError] = useState<{ draft: ImportDraft; message: string }>();
  const draft = useAppSelector(selectDraft);
  const cartCodes = useAppSelector(selectItemCodes);
  const cartName = useAppSelector(selectTargetName);
  const cartHeader = useAppSelector(state =>
    selectIsCartUnused(state) ? null : selectHeader(state),
  );
  const lineCountText = formatCount(draft.lines.length, 'line');

  function requestDestination(): Promise<Destination | null> {
    return new Promise(resolve =>
      showMenu({
        title: `Import ${lineCountText}`,
        message: describeImport(draft, { cartName, cartCodes, cartHeader }) || undefined,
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
    const error = dispatch(addDraftToCart(draft));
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
      <FailureBanner failure={sharing.failure} />
      <ButtonRow>
        <Button
          variant="tonal"
          label="Share findings"
          isLoading={sharing.isRunning}
          onPress={() => sharing.startTask(() => dispatch(shareFindings(catalogueDb, matches)))}
        />
        <Button
          label={draft.lines.length > 0 ? `Import ${lineCountText}` : 'No line is ready'}
          isDisabled={draft.lines.length === 0}
          onPress={() => guardTap(importDraft)}
        />
      </ButtonRow>
    </>
  );
}
