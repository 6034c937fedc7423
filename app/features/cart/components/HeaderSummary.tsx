import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { DEPARTMENT_LABELS } from '@forepeak/domain/requisition/schema';

import { AppText } from '@app/components/AppText/AppText';
import { IconButton } from '@app/components/IconButton/IconButton';
import { GroupCard } from '@app/components/ListGroup/GroupCard';
import { Touchable } from '@app/components/Touchable/Touchable';
import { selectHeader } from '@app/data/requisitions/selectors';
import type { TabNavigation } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { PAGE_MARGIN } from '@app/theme/metrics';

import { describeOptionalFields } from '../messages';

function DetailLine({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <AppText
      aria-label={`${label}, ${text}`}
      variant="footnote"
      color="secondaryText"
      numberOfLines={1}
    >
      {text}
    </AppText>
  );
}

/** The requisition's header in one row, so that the lines get the screen. */
export function HeaderSummary(): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const header = useAppSelector(selectHeader);
  const { vesselName, reference, note } = header;
  const department = DEPARTMENT_LABELS[header.department];
  const openEditor = (): void => navigation.navigate('HeaderEditor');

  return (
    <View style={styles.container}>
      <GroupCard>
        <View style={styles.row}>
          {/* A screen reader reads the fields one by one, and uses the button beside them. */}
          <Touchable accessible={false} role="none" onPress={openEditor} style={styles.fields}>
            <View style={styles.names}>
              <AppText
                aria-label={`Vessel, ${vesselName || 'Not set'}`}
                variant="strong"
                color={vesselName ? 'text' : 'warning'}
              >
                {vesselName || 'No vessel name'}
              </AppText>
              <AppText
                aria-label={`Reference, ${reference || 'Not set'}`}
                variant="subhead"
                color={reference ? 'text' : 'secondaryText'}
              >
                {reference || 'No reference'}
              </AppText>
              <AppText aria-label={`Department, ${department}`} variant="subhead">
                {department}
              </AppText>
            </View>
            <DetailLine label="More details" text={describeOptionalFields(header)} />
            <DetailLine label="Note" text={note} />
          </Touchable>
          <IconButton icon="pencil-outline" label="Edit requisition details" onPress={openEditor} />
        </View>
      </GroupCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  fields: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: PAGE_MARGIN,
    paddingVertical: 8,
  },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
});
