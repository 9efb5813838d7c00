import { zodResolver } from '@hookform/resolvers/zod';
import {
  countWords,
  FAMILY_PASSAGE,
  familyDraftSchema,
  toFamilyPassage,
  type ChildProfile,
  type FamilyDraft,
} from '@lamplit/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeleteButton } from '../../components/common/DeleteButton';
import { Field } from '../../components/common/Field';
import { Group } from '../../components/common/Group';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Screen } from '../../components/common/Screen';
import { SelectRow } from '../../components/common/SelectRow';
import { Submit } from '../../components/common/Submit';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { useAction } from '../../hooks/useAction';
import { useKeepDraft } from '../../hooks/useKeepDraft';
import { useSaved, useStores } from '../../hooks/useStores';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

function Editor({ id, profile }: { id?: string; profile: ChildProfile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shelf, services, drafts } = useStores();
  const draftKey = `passage.${id ?? 'new'}` as const;
  const existing = useSaved((saved) => saved.familyPassages.find((passage) => passage.id === id));
  const [initial] = useState<FamilyDraft>(
    existing ?? { title: '', text: '', language: profile.language },
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(familyDraftSchema),
    defaultValues: drafts.getState()[draftKey] ?? initial,
  });
  const { title, text, language } = { ...initial, ...useWatch({ control }) };
  useKeepDraft(draftKey, { title, text, language });

  const leave = () => navigation.popTo('FamilyPassages');
  const save = useAction(
    (draft: FamilyDraft) =>
      shelf.saveFamilyPassage(toFamilyPassage(id ?? services.crypto.randomId(), draft, profile)),
    leave,
  );

  return (
    <Screen
      title={t('family.editTitle')}
      footer={
        <Submit
          of={save}
          label={t('common.save')}
          onPress={handleSubmit((draft) => save.run(draft))}
        />
      }
    >
      <Group>
        <SelectRow
          tiles
          icon="translate"
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(chosen) => setValue('language', chosen)}
        />
      </Group>
      <View className="gap-1">
        <Field
          control={control}
          name="title"
          label={t('family.name')}
          max={FAMILY_PASSAGE.titleMax}
        />
        <Field
          control={control}
          name="text"
          kind="paragraph"
          label={t('family.text')}
          hint={t('family.textHint', { words: countWords(text.slice(0, FAMILY_PASSAGE.textMax)) })}
        />
      </View>
      {id && (
        <DeleteButton
          name={initial.title}
          action={() => shelf.deleteFamilyPassage(id).then(leave)}
        />
      )}
      <LeaveGuard dirty={title !== initial.title || text !== initial.text} />
    </Screen>
  );
}

export function FamilyPassageEditorScreen({ route }: ScreenProps<'FamilyPassageEditor'>) {
  const profile = useSaved((saved) => saved.profile);
  return profile && <Editor id={route.params.id} profile={profile} />;
}
