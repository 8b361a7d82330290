import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { InstantField } from '../../components/forms/DateTimeFields';
import { NoteField } from '../../components/forms/TextField';
import { SafetyPrompt } from '../../components/SafetyPrompt';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useIsStacked } from '../../components/theme';
import { useMeasures } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import {
  isHemodialysis,
  toUnfinishedSession,
  type DialysisSession,
  type SessionDraft,
} from '../../domain/dialysis/session';
import { DIALYSIS_KINDS } from '../../domain/profile/profile';
import { formatEffluentReason, formatSessionUf, joinParts } from '../../i18n/formatDialysis';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { saveSession } from '../../services/dialysis.service';
import { deleteRecord } from '../../services/records.service';
import { AccessSiteField, EffluentField, SolutionField } from './form/ChoiceFields';
import { LiveResult } from './form/LiveResult';
import { getStartLabel } from './form/sessionForm';
import { SessionNumberField } from './form/SessionNumberField';
import { useSessionForm } from './form/useSessionForm';
import { listNumericFields } from './numericFields';
import { useDeleteSession } from './useDeleteSession';

function DialysisForm({ session }: { session: DialysisSession | undefined }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const deleteSession = useDeleteSession();
  const { weight } = useMeasures();
  const isStacked = useIsStacked();
  const { form, draft, copied, unusualValues, changeKind } = useSessionForm(session);
  const { control } = form;
  const { kind } = draft;
  const isFinishing = session?.isUnfinished === true;
  const isEditing = session !== undefined && !isFinishing;
  const alertReason = formatEffluentReason(draft);

  // The keyboard hides the prompt.
  useEffect(() => {
    if (alertReason) Keyboard.dismiss();
  }, [alertReason]);

  function writeSession(values: SessionDraft, message: string): boolean {
    return runWrite({
      write: (runtime) => saveSession(runtime, { ...values, id: session?.id }),
      undo: (runtime, saved) =>
        session ? saveSession(runtime, session) : deleteRecord(runtime, 'dialysisSession', saved.id),
      message,
    });
  }

  function saveFinished(values: SessionDraft): boolean {
    const message = isEditing
      ? t('dialysis.updated')
      : joinParts([t('dialysis.saved'), formatSessionUf(values)]);
    return writeSession(values, message);
  }

  function saveUnfinished(values: SessionDraft): boolean {
    if (values.preWeightKg === undefined) {
      const message = t('dialysis.form.errors.preWeightRequired');
      form.setError('preWeightKg', { message }, { shouldFocus: true });
      return false;
    }
    return writeSession(toUnfinishedSession(values), t('dialysis.savedUnfinished'));
  }

  function getTitle(): string {
    if (isFinishing) return t('dialysis.finish');
    return t(isEditing ? 'dialysis.edit' : 'dialysis.log');
  }

  return (
    <FormSheetLayout
      title={getTitle()}
      subtitle={isFinishing ? t(`dialysis.sessionName.${kind}`) : undefined}
      form={form}
      onSave={saveFinished}
      secondarySave={
        isHemodialysis(kind) && !isEditing
          ? { label: t('dialysis.form.finishLater'), onSave: saveUnfinished }
          : undefined
      }
      notice={
        // With large text the reason scrolls with the fields, or the prompt would fill the sheet.
        alertReason ? <SafetyPrompt level="careTeam" reason={isStacked ? undefined : alertReason} /> : null
      }
      onDelete={session && (() => deleteSession(session.id))}
    >
      {!isFinishing && (
        <SegmentedControl
          label={t('dialysis.fields.kind')}
          options={DIALYSIS_KINDS.map((value) => ({ value, label: t(`dialysis.kind.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      <InstantField control={control} name="startAt" label={getStartLabel(kind)} isPastOnly />
      {kind === 'pdManual' && <SolutionField control={control} />}
      {listNumericFields(kind, weight).map((field) => (
        <SessionNumberField
          key={field.name}
          control={control}
          field={field}
          value={draft[field.name]}
          copiedValue={copied[field.name]}
          unusualReason={unusualValues[field.name]}
        />
      ))}
      {kind !== 'pdCycler' && <LiveResult draft={draft} />}
      {isHemodialysis(kind) && (
        <AccessSiteField
          control={control}
          isCopied={draft.accessSite !== undefined && draft.accessSite === copied.accessSite}
        />
      )}
      <EffluentField control={control} />
      {isStacked && alertReason ? <Text tone="danger">{alertReason}</Text> : null}
      <NoteField control={control} name="notes" />
    </FormSheetLayout>
  );
}

/** Logs a session, or edits or finishes the one with `sessionId`. */
export function DialysisFormSheet({ sessionId }: { sessionId?: string }): ReactElement {
  const session = useOpenedRecord('dialysisSession', sessionId);
  return sessionId !== undefined && !session ? <MissingRecordSheet /> : <DialysisForm session={session} />;
}
