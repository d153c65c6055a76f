import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Choice } from '../../components/fields/Choice';
import { TextField } from '../../components/fields/TextField';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { describeFilm, joinFacts } from '../../contexts/locale/describe';
import { useLocale } from '../../contexts/locale/LocaleContext';
import { GAP, MARGIN } from '../../contexts/theme/metrics';
import { basisOf } from '../../redux/films/basis';
import { FILM_KINDS, searchFilms, selectFilmIndex } from '../../redux/films/search';
import { selectRecentFilms } from '../../redux/films/slice';
import { ROUTES } from '../routes';
import { useChooseFilm } from '../shared/useFilmPicking';

const keyOf = ({ film, heading, maker }) => (film ? `film:${film.id}` : `${heading}:${maker}`);
const typeOf = ({ film }) => (film ? 'film' : 'heading');

const FilmRow = memo(function Film({ film, onChoose, onOpen }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <ListRow
      title={film.name}
      detail={joinFacts(describeFilm(locale, film), t(`film.basis.${basisOf(film)}`))}
      onPress={() => onChoose(film.id)}
      testID={`film-row-${film.id}`}
      actions={
        <IconButton
          icon="chart-bell-curve-cumulative"
          tone="faint"
          label={t('film.openSheet', { film: film.name })}
          onPress={() => onOpen(film.id)}
        />
      }
    />
  );
});

function Heading({ heading, maker }) {
  const { t } = useLocale();
  return (
    <Text variant="heading" tone="accent" role="heading" style={styles.heading}>
      {heading === 'lastUsed' ? t('film.lastUsed') : maker || t('film.kind.custom')}
    </Text>
  );
}

export function FilmPickerScreen({ navigation, route }) {
  const { picking } = route.params;
  const { t } = useLocale();
  const list = useRef(null);
  const [search, setSearch] = useState({ query: '', kind: 'all' });
  const index = useSelector(selectFilmIndex);
  const lastUsedId = useSelector(state => selectRecentFilms(state)[0]?.id);
  const items = useMemo(
    () => searchFilms(index, { ...search, lastUsedId }),
    [index, search, lastUsedId],
  );
  const choose = useChooseFilm(picking);
  const open = useCallback(
    id => navigation.push(ROUTES.filmSheet, { id, picking }),
    [navigation, picking],
  );
  const renderItem = useCallback(
    ({ item }) =>
      item.film ? (
        <FilmRow film={item.film} onChoose={choose} onOpen={open} />
      ) : (
        <Heading {...item} />
      ),
    [choose, open],
  );

  function changeSearch(changes) {
    setSearch({ ...search, ...changes });
    list.current?.scrollToTop();
  }

  return (
    <Screen
      hasList
      title={t('film.choose')}
      footer={
        <Button
          icon="plus"
          label={t('film.new')}
          onPress={() => navigation.push(ROUTES.stockEditor, { picking })}
          testID="film-new"
        />
      }
    >
      <View style={styles.search}>
        <TextField
          label={t('film.search')}
          hideLabel
          placeholder={t('film.search')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={search.query}
          onChangeText={query => changeSearch({ query })}
          testID="film-search"
        />
        <Choice
          label={t('film.show')}
          hideLabel
          options={FILM_KINDS.map(kind => ({ value: kind, label: t(`film.kind.${kind}`) }))}
          value={search.kind}
          onChange={kind => changeSearch({ kind })}
        />
      </View>
      <List
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState icon="filmstrip" title={t('film.noneFound')} hint={t('film.noneFoundHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: GAP, paddingHorizontal: MARGIN, paddingVertical: GAP },
  heading: { paddingTop: 12 },
});
