import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { copyOf, draftOf, withFit, withPaste, withRows } from '../../redux/films/draft/draft';
import { readPower, readTable } from '../../redux/films/draft/readCurve';
import { readDetails } from '../../redux/films/draft/readStock';
import { selectFilm } from '../../redux/films/slice';
import { MAX_NAME_LENGTH } from '../../redux/records/vocabulary';

/** The draft of stock `id`, of a copy of `copyId`, or of a new stock; and what it reads as. */
export function useStockDraft({ id, copyId }) {
  const { t, language } = useLocale();
  const store = useStore();

  const [opened] = useState(() => {
    const film = selectFilm(store.getState(), id ?? copyId) ?? undefined;
    if (!film || id) return { film, draft: draftOf(film, language) };
    const name = t('film.copyName', { film: film.name }).slice(0, MAX_NAME_LENGTH);
    return { draft: draftOf(copyOf(film, name), language) };
  });
  const [draft, setDraft] = useState(opened.draft);

  const edit = useMemo(() => {
    const part = name => changes =>
      setDraft(old => ({ ...old, [name]: { ...old[name], ...changes } }));
    return {
      model: model => setDraft(old => (old.model === model ? old : { ...old, model })),
      details: part('details'),
      power: part('power'),
      table: part('table'),
      rows: change => setDraft(old => withRows(old, change(old.table.rows))),
      adoptFit: options => setDraft(old => withFit(old, options, language)),
      paste: paste => setDraft(old => withPaste(old, paste, language)),
    };
  }, [language]);

  return {
    original: opened.film,
    draft,
    edit,
    hasChanges: draft !== opened.draft,
    details: useMemo(() => readDetails(draft.details, language), [draft.details, language]),
    power: useMemo(() => readPower(draft.power, language), [draft.power, language]),
    table: useMemo(() => readTable(draft.table, language), [draft.table, language]),
  };
}
