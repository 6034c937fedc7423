import { useCallback, useState } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { getCategoryId } from '@forepeak/domain/codes';

import { getBrowsedId } from '@app/navigation/tabRoutes';

/** Returns the category that the Catalogue tab was in when this screen last gained focus. */
export function useBrowsedCategoryId(): string | null {
  const navigation = useNavigation();
  const [categoryId, setCategoryId] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      const tabRoutes = navigation.getParent()?.getState().routes ?? [];
      const catalogueRoutes =
        tabRoutes.find(route => route.name === 'CatalogueTab')?.state?.routes ?? [];
      const browsedId = catalogueRoutes.map(getBrowsedId).find(id => id !== null);
      setCategoryId(browsedId ? getCategoryId(browsedId) : null);
    }, [navigation]),
  );

  return categoryId;
}
