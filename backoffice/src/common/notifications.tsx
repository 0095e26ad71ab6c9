import { notifications } from '@mantine/notifications';
import i18next from 'i18next';
import { IoAlert, IoCheckmark } from 'react-icons/io5';

import { translateError } from '../api/errors';

export function notifySuccess(message: string): void {
  notifications.show({ message, color: 'success', icon: <IoCheckmark />, withCloseButton: false });
}

export function notifyError(error: unknown): void {
  notifications.show({
    message: translateError(error),
    color: 'danger',
    icon: <IoAlert />,
    autoClose: false,
    closeButtonProps: { 'aria-label': i18next.t('actions.close') },
  });
}
