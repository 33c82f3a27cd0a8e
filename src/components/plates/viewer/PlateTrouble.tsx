import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { PlateMark } from '@/models/plateBookmarks';
import { LoadingView, StateView } from '../../common/StateView';
import { MissingPackage } from '../../downloads/MissingPackage';

interface PlateTroubleProps {
  mark: PlateMark;
  /** Why the page's image could not be read. */
  failure: string | null;
}

function Reason({ mark, failure }: PlateTroubleProps): ReactNode {
  const { plates } = useServices();
  const { openPage } = useNavigator();
  const { found, plate } = useStore(plates.opened);
  const unreadable = found?.unreadable.find(({ edition }) => edition.kind === mark.packageKind);
  const missing = found?.missing.find(({ kind }) => kind === mark.packageKind);
  const damage = plate ? failure : unreadable?.message;

  if (damage) {
    const action = { label: 'Open Downloads', onPress: () => openPage('Downloads') };
    return (
      <StateView
        icon="alert-circle"
        tone="danger"
        title="This plate cannot be shown"
        message={damage}
        action={action}
      />
    );
  }
  if (!found || plate) return <LoadingView label="Opening the plate" />;
  if (missing) return <MissingPackage {...missing} />;
  const isLeftOut = found.leftOut.includes(mark.name);
  return (
    <StateView
      icon="close-circle"
      tone="caution"
      title={isLeftOut ? 'Not in this package' : 'No longer published'}
      message={
        isLeftOut
          ? `The FAA lists ${mark.name}, but its file could not be read.`
          : `This edition has no ${mark.name}. It was canceled or renamed.`
      }
      action={{
        label: `List the plates of ${mark.airport.ident}`,
        onPress: () => plates.showList({ airport: mark.airport }),
      }}
    />
  );
}

/** Stands where the page would be, and says why it is not there. */
export function PlateTrouble(props: PlateTroubleProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.centred}>
      <Reason {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
