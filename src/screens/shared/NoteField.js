import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { TextField } from '../../components/fields/TextField';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { readNote } from '../../redux/entry/fields';
import { noteExposure } from '../../redux/exposures/slice';

/** Saves as it is typed. */
export function NoteField({ exposure }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [text, setText] = useState(exposure.notes);

  function type(typed) {
    setText(typed);
    const { value, fault } = readNote(typed);
    if (!fault) dispatch(noteExposure(exposure.id, value));
  }

  return (
    <TextField
      label={t('exposure.note')}
      placeholder={t('exposure.notePlaceholder')}
      value={text}
      entry={readNote(text)}
      onChangeText={type}
    />
  );
}
