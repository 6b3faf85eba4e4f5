import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { ButtonRow } from '../components/ButtonRow';
import { Text } from '../components/Text';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
};

export function ConfirmModal({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const actions = (
    <ButtonRow>
      <ActionButton kind="secondary" label={t('common.cancel')} onPress={onClose} />
      <ActionButton kind={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions}>
      <Text color="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
