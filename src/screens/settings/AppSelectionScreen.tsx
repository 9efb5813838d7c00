import { countTokens } from '@lamplit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/common/Group';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Notice } from '../../components/common/Notice';
import { Pill } from '../../components/common/Pill';
import { Row } from '../../components/common/Row';
import { StepScreen } from '../../components/common/StepScreen';
import { Submit } from '../../components/common/Submit';
import { useAction } from '../../hooks/useAction';
import { useKeepDraft } from '../../hooks/useKeepDraft';
import { useSetupStep } from '../../hooks/useSetupStep';
import { useSaved, useStores } from '../../hooks/useStores';
import type { PickerRequest } from '../../services/screenTime/types';
import type { AppChoice } from '../../stores/lockActions';
import { isAccessLost } from '../../stores/selectors';
import { dotted } from '../../utils/bidi';

type Role = PickerRequest['role'];

export function AppSelectionScreen() {
  const { t } = useTranslation();
  const { services, locking, gate, drafts } = useStores();
  const step = useSetupStep();
  // Tokens from before a revocation are void, so a repair starts from nothing.
  const repairing = useSaved(isAccessLost);
  const policy = useSaved((saved) => (repairing ? null : saved.policy));
  const outsideFamily = useSaved((saved) => saved.access?.mode === 'individual');
  const readOnly = step.readOnly && !repairing;
  const [picked, setPicked] = useState(drafts.getState().apps);
  useKeepDraft('apps', picked);
  const choice: AppChoice = {
    lockedTokens: policy?.lockedTokens ?? [],
    allowedTokens: policy?.allowedTokens ?? [],
    ...picked,
  };

  const save = useAction(locking.chooseApps, step.moveOn);
  const pick = useAction(async (role: Role) => {
    const texts = {
      title: t(`apps.${role}`),
      header: t(`apps.advice.${role}`),
      footer: t('apps.pickerTrouble'),
      cancel: t('common.cancel'),
      done: t('common.done'),
      reload: t('apps.reload'),
    };
    const request = { role, texts, tokens: choice[`${role}Tokens`] };
    const tokens = await gate.whileBusy(services.screenTime.pickApps(request));
    if (tokens) setPicked({ ...picked, [`${role}Tokens`]: tokens });
  });

  function pickerRow(role: Role) {
    const counts = countTokens(choice[`${role}Tokens`]);
    const kinds = (['categories', 'apps', 'sites'] as const).filter((kind) => counts[kind] > 0);
    return (
      <Row
        icon={role === 'locked' ? 'lock-outline' : 'lock-open'}
        tone={role === 'locked' ? 'parent' : 'action'}
        label={t(`apps.choose.${role}`)}
        detail={
          dotted(kinds.map((kind) => t(`apps.${kind}`, { count: counts[kind] }))) ||
          t('apps.noneChosen')
        }
        disabled={readOnly}
        onPress={() => pick.run(role)}
      />
    );
  }

  const fixed = <Pill tone="action" text={t('apps.neverLocked')} />;
  return (
    <StepScreen
      title={t('apps.title')}
      question={t('apps.question')}
      hint={t('apps.hint')}
      readOnly={readOnly}
      footer={
        <Submit
          of={{ busy: save.busy, error: pick.error ?? save.error }}
          label={t(step.inSetup ? 'common.continue' : 'common.save')}
          disabled={readOnly || choice.lockedTokens.length === 0}
          onPress={() => save.run(choice)}
        />
      }
    >
      <Group title={t('apps.locked')}>{pickerRow('locked')}</Group>
      <Group title={t('apps.allowed')}>
        <Row icon="call" tone="action" label={t('apps.phone')} tag={fixed} />
        <Row icon="chat-bubble" tone="action" label={t('apps.messages')} tag={fixed} />
        {pickerRow('allowed')}
      </Group>
      <Notice title={t('apps.keepOpenTitle')} text={t('apps.keepOpen')} />
      {outsideFamily && (
        <Notice tone="child" icon="warning-amber" text={t('permission.individualRisk')} />
      )}
      <LeaveGuard dirty={picked !== undefined} />
    </StepScreen>
  );
}
