import { QUIZ, type ReadingAttempt } from '@lamplit/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useLocale';
import { useMeaning } from '../../hooks/usePassages';
import { citation, dotted } from '../../utils/bidi';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';

export function AttemptRow({ attempt }: { attempt: ReadingAttempt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { quizScore, quizSkipped, rewardMinutes } = attempt;

  // A parent may not read the language that the child recites in.
  const { title, sourceRef } = useMeaning(attempt.passageId) ?? attempt;

  const result = dotted([
    attempt.approvedByParent
      ? t('history.approved')
      : t('history.match', { percent: format.percent(attempt.matchPct) }),
    quizScore !== null && t('history.quiz', { score: quizScore, total: QUIZ.questions }),
    quizSkipped && t(`history.skipped.${quizSkipped}`),
  ]);

  return (
    <Row
      label={title}
      detail={`${dotted([format.moment(attempt.startedAt), citation(sourceRef)])}\n${result}`}
      tag={
        rewardMinutes === null ? (
          <Pill text={t('history.notPassed')} />
        ) : (
          <Pill tone="action" text={format.duration(rewardMinutes)} />
        )
      }
    />
  );
}
