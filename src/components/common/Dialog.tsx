import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, shadow, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/makeStyles';
import { usePanelLayout } from '@/hooks/usePanelLayout';
import { Button } from './Button';
import { NearestButton } from './NearestButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import type { Tone } from './tones';

interface DialogProps {
  title: string;
  message: string;
  confirm?: { label: string; onPress: () => void; tone?: Tone };
  alternative?: { label: string; onPress: () => void };
  closeLabel?: string;
  onClose: () => void;
}

/** A question that follows the pilot's own tap. Nothing opens one by itself in flight. */
export function Dialog({
  title,
  message,
  confirm,
  alternative,
  closeLabel = 'Cancel',
  onClose,
}: DialogProps): ReactNode {
  const styles = useStyles();
  // Stacked on a phone's side, Cancel would be below the edge.
  const sideways = usePanelLayout().form === 'sideways';
  return (
    <Overlay label={title} onClose={onClose} style={styles.anchor}>
      <ScrollView
        style={[styles.card, sideways && styles.wideCard]}
        contentContainerStyle={styles.content}
      >
        <Text variant="subheading" role="heading" centered>
          {title}
        </Text>
        <Text color="secondary" centered style={styles.message}>
          {message}
        </Text>
        <View style={[styles.answers, sideways && styles.inRow]}>
          {confirm && <Button large {...confirm} />}
          {alternative && <Button large look="tinted" {...alternative} />}
          <Button large look="tinted" label={closeLabel} onPress={onClose} />
          <NearestButton onLeave={onClose} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  anchor: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadow.high,
  },
  wideCard: { maxWidth: 520 },
  answers: { gap: space.sm },
  inRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  content: { gap: space.sm, padding: space.xl },
  message: { marginBottom: space.sm },
}));
