import { useNavigation } from '@react-navigation/native';

import { type MenuOption, useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import type { IconTileProps } from '@app/components/IconTile/IconTile';
import { selectLineCount } from '@app/data/requisitions/selectors';
import { setLineOrder } from '@app/data/requisitions/slice';
import type { TabNavigation } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useBulkEdits } from './useBulkEdits';

interface CartCommands {
  /** Listed below the lines, and in the menu for a long cart. */
  commands: (MenuOption & { tile: IconTileProps })[];
  showCartMenu: () => void;
  showSortMenu: () => void;
}

export function useCartCommands(): CartCommands {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<TabNavigation>();
  const { showMenu } = useActionSheets();
  const { clearCart, orderFromHistory } = useBulkEdits();
  const lineCount = useAppSelector(selectLineCount);

  const commands: CartCommands['commands'] = [
    {
      label: 'Order from history',
      tile: { icon: 'history', color: 'indigo' },
      onSelect: orderFromHistory,
    },
    {
      label: 'Add non-catalogue item',
      tile: { icon: 'playlist-plus', color: 'green' },
      onSelect: () => navigation.navigate('LineEditor', {}),
    },
    {
      label: 'Import or check a file',
      tile: { icon: 'file-search', color: 'blue' },
      onSelect: () => navigation.navigate('ImportFile'),
    },
    {
      label: 'Paste a list',
      tile: { icon: 'clipboard-text', color: 'orange' },
      onSelect: () => navigation.navigate('PasteList'),
    },
    {
      label: 'Exported files',
      tile: { icon: 'file-table', color: 'gray' },
      onSelect: () => navigation.navigate('ExportedFiles'),
    },
  ];

  function showCartMenu(): void {
    const clearOption = { label: 'Clear cart', isDestructive: true, onSelect: clearCart };
    showMenu({ options: lineCount > 0 ? [...commands, clearOption] : commands });
  }

  function showSortMenu(): void {
    showMenu({
      title: 'Sort lines',
      message: 'The exported file has the same order.',
      options: [
        { label: 'By order added', onSelect: () => dispatch(setLineOrder('added')) },
        { label: 'By IMPA code', onSelect: () => dispatch(setLineOrder('code')) },
      ],
    });
  }

  return { commands, showCartMenu, showSortMenu };
}
