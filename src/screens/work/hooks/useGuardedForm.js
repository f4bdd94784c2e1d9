import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';

/** A form's values, guarded against leaving with unsaved changes. `closeForm` leaves without asking. */
export const useGuardedForm = initialValues => {
  const navigation = useNavigation();
  const [editedValues, setEditedValues] = useState(null);
  const markSaved = useDiscardGuard(editedValues !== null);

  return {
    values: editedValues ?? initialValues,
    updateValues: changes =>
      setEditedValues(current => ({...(current ?? initialValues), ...changes})),
    closeForm: () => {
      markSaved();
      navigation.goBack();
    },
  };
};
