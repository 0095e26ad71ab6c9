import type { ReactNode } from 'react';

import { ConfirmDialog } from '../common/ConfirmDialog';
import { useDateQuestion, type DateQuestionProps } from './useDateQuestion';

export function DateQuestionDialog(props: DateQuestionProps & { onCancel: () => void }): ReactNode {
  const question = useDateQuestion(props);
  return (
    question && (
      <ConfirmDialog
        isVisible
        icon="calendar-outline"
        title={question.title}
        message={question.message}
        confirmLabel={question.recommendedAnswer.label}
        onConfirm={question.recommendedAnswer.onPress}
        alternative={question.otherAnswer}
        onCancel={props.onCancel}
      />
    )
  );
}
