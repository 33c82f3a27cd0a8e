import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import { Dialog } from '../common/Dialog';

interface NoLegsDialogProps {
  title: string;
  reason: string;
  /** A download would give the plate its legs. */
  canBeMended: boolean;
  onClose: () => void;
}

export function NoLegsDialog({
  title,
  reason,
  canBeMended,
  onClose,
}: NoLegsDialogProps): ReactNode {
  const { openPage } = useNavigator();
  const download = {
    label: 'Open Downloads',
    onPress() {
      onClose();
      openPage('Downloads');
    },
  };
  return (
    <Dialog
      title={title}
      message={reason}
      confirm={canBeMended ? download : undefined}
      closeLabel="Close"
      onClose={onClose}
    />
  );
}
