import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {useDiscardGuard} from './useDiscardGuard';
import {useGoBack} from './useGoBack';

/**
 * A form's values, guarded against leaving with unsaved changes. `closeForm` leaves without asking, unless the
 * user has already left. Call `markSaved` before any other navigation.
 */
export const useGuardedForm = initialValues => {
  const goBack = useGoBack();
  const [editedValues, setEditedValues] = useState(null);
  const values = editedValues ?? initialValues;
  const isChanged = !isEqual(values, initialValues);
  const markSaved = useDiscardGuard(isChanged);

  return {
    values,
    isChanged,
    markSaved,
    updateValues: changes =>
      setEditedValues(current => ({...(current ?? initialValues), ...changes})),
    closeForm: () => {
      markSaved();
      goBack();
    },
  };
};
