import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../../hooks/adapters';
import { useSaveChild } from '../../../../hooks/family';

const FIELDS_BY_ERROR_CODE = {
  duplicate_child: 'name',
  invalid_birth_year: 'birthYear',
  invalid_phone: 'phone',
};

/** Assigns a refusal to the field that caused it. The server does all the validation. */
function getFieldErrors(error, t) {
  if (error?.details?.fields?.name) return { name: t('family.form.nameMissing') };
  const field = FIELDS_BY_ERROR_CODE[error?.code];
  return field ? { [field]: error.userMessage } : {};
}

export function useChildForm(child) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const saving = useSaveChild(child?.id);
  const initialValues = {
    name: child?.name ?? '',
    birthYear: String(child?.birth_year ?? ''),
    phone: child?.phone ?? '',
  };
  const [values, setValues] = useState(initialValues);
  const [blockedAction, setBlockedAction] = useState(null);
  const isDirty = Object.keys(values).some((field) => values[field] !== initialValues[field]);
  const fieldErrors = getFieldErrors(saving.error, t);

  usePreventRemove(isDirty && !saving.isSuccess, ({ data }) => setBlockedAction(data.action));

  // An effect, so that the guard above is released before leaving.
  useEffect(() => {
    if (!saving.isSuccess) return;
    haptics.notifySuccess();
    navigation.goBack();
  }, [haptics, navigation, saving.isSuccess]);

  function saveChild() {
    if (saving.isPending) return;
    // Text that is not a number becomes 0, which the server refuses with the valid range.
    const birthYear = Number.parseInt(values.birthYear, 10) || 0;
    saving.mutate({ name: values.name, birth_year: birthYear, phone: values.phone });
  }

  return {
    isSaving: saving.isPending,
    requestError: Object.keys(fieldErrors).length === 0 ? saving.error : null,
    isConfirmingDiscard: blockedAction !== null,
    getFieldProps: (field) => ({
      value: values[field],
      error: fieldErrors[field],
      onChangeText: (text) => setValues((current) => ({ ...current, [field]: text })),
    }),
    saveChild,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
