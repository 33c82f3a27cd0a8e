import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, space } from '@/constants/theme';
import { useFollowLead } from '@/hooks/useFollowLead';
import type { Note } from '@/services/briefing/findings/finding';
import { Chevron } from '../common/Chevron';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MARKS = {
  warning: { name: 'alert-circle', color: 'danger' },
  caution: { name: 'warning', color: 'caution' },
  aside: { name: 'information-circle-outline', color: 'secondary' },
  unknown: { name: 'help-circle', color: 'secondary' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

export function NoteRow({ note, mark }: { note: Note; mark: keyof typeof MARKS }): ReactNode {
  const follow = useFollowLead();
  const { title, detail, leadsTo } = note;
  const content = (
    <View style={styles.content}>
      <Icon size={22} {...MARKS[mark]} />
      <View style={styles.words}>
        <Text weight="semibold">{title}</Text>
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
  if (!leadsTo) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={() => follow(leadsTo)}>
      {content}
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
