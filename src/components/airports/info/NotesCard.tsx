import type { ReactNode } from 'react';
import { Card } from '../../common/Card';
import type { IconName } from '../../common/Icon';
import { Text } from '../../common/Text';

interface NotesCardProps {
  title: string;
  icon: IconName;
  notes: string[] | undefined;
}

export function NotesCard({ notes = [], ...heading }: NotesCardProps): ReactNode {
  if (notes.length === 0) return null;
  return (
    <Card {...heading}>
      {notes.map((note, index) => (
        <Text key={index} variant="detail" selectable>
          {note}
        </Text>
      ))}
    </Card>
  );
}
