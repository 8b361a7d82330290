import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '../components/Banner';
import { Button, IconButton } from '../components/Button';
import { DeleteButton } from '../components/DeleteButton';
import { FieldMessage } from '../components/forms/FieldMessage';
import type { SchemaForm } from '../components/forms/useSchemaForm';
import { usePostponedReload } from '../contexts/timeZoneReload';
import { SheetLayout } from './Sheet.layout';

interface FormSheetLayoutProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: SchemaForm<Values, Output>;
  /** Receives the validated values. Returning true, as `useWrite` does on success, closes the sheet. */
  onSave(output: Output): boolean | Promise<boolean>;
  /** Runs after a successful save has closed the sheet, for example to open the next step. */
  onSaved?(output: Output): void;
  saveLabel?: string;
  /** A second way to submit, shown beside Save. */
  secondarySave?: { label: string; onSave(output: Output): boolean };
  /** Adds a Delete button. Returning true closes the sheet. */
  onDelete?(): boolean;
  /** False for a form that also works while lapsed. */
  requiresWrite?: boolean;
  /** Pinned above Save, so that it needs no scrolling. It gives way to the keyboard. */
  notice?: ReactNode;
  children: ReactNode;
}

function DiscardQuestion({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Banner isAlert icon={TriangleAlert} tone="warning" title={t('forms.discard.question')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="large"
          variant="tinted"
          tone="danger"
          className="max-w-full grow"
          label={t('forms.discard.confirm')}
          onPress={onDiscard}
        />
        <Button size="large" className="max-w-full grow" label={t('forms.discard.keep')} onPress={onKeep} />
      </View>
    </View>
  );
}

/** A sheet with Save above the keyboard. It asks before it discards edits. */
export function FormSheetLayout<Values extends FieldValues, Output>({
  form,
  onSave,
  onSaved,
  saveLabel,
  secondarySave,
  onDelete,
  requiresWrite = true,
  notice,
  children,
  ...sheetProps
}: FormSheetLayoutProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  /** Set from the first press of Save, so that a second press cannot save a duplicate. */
  const isCommitting = useRef(false);

  usePostponedReload();
  usePreventRemove(isDirty, ({ data }) => {
    if (isCommitting.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  useEffect(() => () => Keyboard.dismiss(), []);

  async function commit(write: () => boolean | Promise<boolean>): Promise<boolean> {
    if (isCommitting.current) return false;
    isCommitting.current = true;
    const isWritten = await write();
    if (isWritten) navigation.goBack();
    else isCommitting.current = false;
    return isWritten;
  }

  function submit(save: (output: Output) => boolean | Promise<boolean>): void {
    void form.handleSubmit(async (output) => {
      if (await commit(() => save(output))) onSaved?.(output);
    })();
  }

  const footer = blockedAction ? (
    <DiscardQuestion
      onKeep={() => setBlockedAction(undefined)}
      onDiscard={() => navigation.dispatch(blockedAction)}
    />
  ) : (
    <>
      {!isKeyboardVisible && notice}
      <FieldMessage error={errors.root?.message} />
      <View className="flex-row flex-wrap items-center gap-2">
        {secondarySave && (
          <Button
            size="large"
            variant="neutral"
            className="max-w-full grow"
            requiresWrite={requiresWrite}
            label={secondarySave.label}
            onPress={() => submit(secondarySave.onSave)}
          />
        )}
        <Button
          size="large"
          className="max-w-full grow"
          requiresWrite={requiresWrite}
          isBusy={isSubmitting}
          label={saveLabel ?? t('common.save')}
          onPress={() => submit(onSave)}
        />
        {isKeyboardVisible && (
          <IconButton icon={KeyboardOff} label={t('forms.hideKeyboard')} onPress={Keyboard.dismiss} />
        )}
      </View>
    </>
  );

  return (
    <SheetLayout {...sheetProps} footer={footer} canDragToClose={!isDirty}>
      {children}
      {onDelete && <DeleteButton onPress={() => void commit(onDelete)} />}
    </SheetLayout>
  );
}
